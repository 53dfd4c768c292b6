from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils.translation import get_language_from_request
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from ai.models import AiJob
from ai.serializers import JOB_REQUEST_SCHEMA, JOB_SCHEMA, JobSerializer, validate_job_request
from ai.services import create_job, delete_job, fail_overdue_jobs
from core.views import AuthenticatedView

MAX_IDEMPOTENCY_KEY_LENGTH = 100


class JobListView(AuthenticatedView):
    @extend_schema(
        operation_id="createJob",
        parameters=[OpenApiParameter("Idempotency-Key", str, OpenApiParameter.HEADER)],
        request=JOB_REQUEST_SCHEMA,
        responses={201: JOB_SCHEMA},
    )
    def post(self, request: Request) -> Response:
        data = validate_job_request(request.data)
        idempotency_key = request.headers.get("Idempotency-Key", "")
        if len(idempotency_key) > MAX_IDEMPOTENCY_KEY_LENGTH:
            message = f"Use at most {MAX_IDEMPOTENCY_KEY_LENGTH} characters."
            raise ValidationError({"Idempotency-Key": message})
        job = create_job(
            user=self.user,
            mini_app_id=data["miniAppId"],
            job_input=data["input"],
            file_key=data.get("fileKey"),
            language=get_language_from_request(request),
            idempotency_key=idempotency_key,
        )
        return Response(JobSerializer(job).data, status=201)


class JobDetailView(AuthenticatedView):
    def get_current_job(self, job_id: UUID) -> AiJob:
        jobs = self.user.jobs.filter(id=job_id)
        fail_overdue_jobs(jobs)
        return get_object_or_404(jobs)

    @extend_schema(operation_id="getJob", responses=JOB_SCHEMA)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(JobSerializer(self.get_current_job(id)).data)

    @extend_schema(operation_id="deleteJob", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_job(job=self.get_current_job(id))
        return Response(status=204)
