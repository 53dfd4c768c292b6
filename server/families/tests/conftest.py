import pytest

from families.tests.helpers import join_family


@pytest.fixture
def owner(create_client):
    return create_client("premium")


@pytest.fixture
def member(owner, create_client):
    member = create_client("starter")
    join_family(owner, member)
    return member
