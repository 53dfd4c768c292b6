from celery import shared_task
from django.utils import timezone

from accounts.models import DeviceToken, SignInCode
from accounts.sign_in import CODE_LIFETIME
from accounts.tokens import TOKEN_IDLE_TIMEOUT


@shared_task
def delete_expired_credentials_task() -> None:
    now = timezone.now()
    SignInCode.objects.filter(sent_at__lte=now - CODE_LIFETIME).delete()
    DeviceToken.objects.filter(last_used_at__lte=now - TOKEN_IDLE_TIMEOUT).delete()
