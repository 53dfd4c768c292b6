import json

from ai.runner import run_job
from files.tests.helpers import upload_file

EMAIL_INPUT = {"instructions": "Ask about the tap. 水漏れ"}


def post_job(client, mini_app_id="email-composer", job_input=EMAIL_INPUT, file=None, **options):
    body = {"miniAppId": mini_app_id, "input": job_input}
    if file:
        body["fileKey"] = upload_file(client, file).json()["fileKey"]
    return client.post("/ai/jobs", body, **options)


def complete_job(client, *args, **kwargs):
    """Create a job, run it in this process and return its final state."""
    response = post_job(client, *args, **kwargs)
    assert response.status_code == 201, response.json()
    run_job(job_id=response.json()["id"])
    return client.get(f"/ai/jobs/{response.json()['id']}").json()


def get_credits_used(client):
    return client.get("/me").json()["aiCreditsUsed"]


def get_last_prompt_data(provider):
    return json.loads(provider.requests[-1].parse_json()["messages"][1]["content"])
