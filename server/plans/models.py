from accounts.models import User


class PlanReport(User):
    """Has no table. It gives the plans, which are defined in code, a page in the admin site."""

    class Meta:
        proxy = True
        verbose_name = "plan"
        default_permissions = ("view",)
