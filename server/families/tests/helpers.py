def send_invite(owner, email):
    return owner.post("/family/invites", {"email": email})


def accept_invite(client, invite_id):
    return client.post(f"/family/invites/{invite_id}/accept")


def join_family(owner, client):
    return accept_invite(client, send_invite(owner, client.user.email).json()["id"])


def get_effective_plan_id(client):
    return client.get("/me").json()["effectivePlanId"]
