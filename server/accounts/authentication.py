from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed

from accounts.models import DeviceToken, User
from accounts.tokens import authenticate_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceToken]:
        device_token = authenticate_token(key)
        if device_token is None:
            raise AuthenticationFailed("The token is invalid or has expired.")
        return device_token.user, device_token
