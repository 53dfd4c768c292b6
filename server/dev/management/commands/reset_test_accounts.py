from typing import Any

from django.core.management.base import BaseCommand

from dev.accounts import PLAN_BY_ACCOUNT, reset_test_account


class Command(BaseCommand):
    help = "Puts each test login back into the state that its name describes."

    def handle(self, *args: Any, **options: Any) -> None:
        for account in PLAN_BY_ACCOUNT:
            reset_test_account(account=account)
