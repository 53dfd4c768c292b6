import json
from typing import Any

from django.core.management.base import BaseCommand

from plans.catalog import PLANS
from plans.serializers import PlanSerializer


class Command(BaseCommand):
    help = "Prints the body of GET /plans, which the app bundles for its first start."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(json.dumps(PlanSerializer(PLANS.values(), many=True).data))
