def submit_proof(client, proof, store="apple"):
    return client.post("/billing/purchases", {"store": store, "proof": proof})


def get_plan_id(client):
    return client.get("/me").json()["planId"]
