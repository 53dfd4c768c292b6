openapi: 3.1.0
info:
  title: Sundry API
  version: 1.0.0
paths:
  /ai/jobs:
    post:
      operationId: createJob
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
      tags:
      - ai
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateAiJobRequest'
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AiJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /ai/jobs/{id}:
    get:
      operationId: getJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ai
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AiJob'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    delete:
      operationId: deleteJob
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - ai
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/code:
    post:
      operationId: sendCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/logout:
    post:
      operationId: logOut
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /auth/verify:
    post:
      operationId: verifyCode
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /files:
    post:
      operationId: uploadFile
      tags:
      - files
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UploadedFile'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /files/{key}:
    get:
      operationId: downloadFile
      parameters:
      - in: path
        name: key
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - files
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            '*/*':
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUpdateUserRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /plans:
    get:
      operationId: listPlans
      tags:
      - plans
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Plan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
components:
  schemas:
    AiJob:
      oneOf:
      - $ref: '#/components/schemas/ContractAnalyzerJob'
      - $ref: '#/components/schemas/EmailComposerJob'
      discriminator:
        propertyName: miniAppId
        mapping:
          contract-analyzer: '#/components/schemas/ContractAnalyzerJob'
          email-composer: '#/components/schemas/EmailComposerJob'
    ContractAnalyzerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - contract-analyzer
          type: string
          description: '* `contract-analyzer` - contract-analyzer'
          x-spec-enum-id: d4ee7f55be078174
        input:
          $ref: '#/components/schemas/ContractAnalyzerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    ContractAnalyzerInput:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        role:
          type: string
          default: ''
          maxLength: 100
        concerns:
          type: string
          default: ''
          maxLength: 1000
    ContractAnalyzerInputRequest:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        role:
          type: string
          default: ''
          maxLength: 100
        concerns:
          type: string
          default: ''
          maxLength: 1000
    ContractAnalyzerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - contract-analyzer
          type: string
          description: '* `contract-analyzer` - contract-analyzer'
          x-spec-enum-id: d4ee7f55be078174
        input:
          $ref: '#/components/schemas/ContractAnalyzerInput'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
        status:
          enum:
          - queued
          - running
          - done
          - failed
          type: string
          description: |-
            * `queued` - queued
            * `running` - running
            * `done` - done
            * `failed` - failed
          x-spec-enum-id: edea750ce1b1fa81
        output:
          type:
          - string
          - 'null'
        result:
          oneOf:
          - $ref: '#/components/schemas/ContractAnalyzerResult'
          - type: 'null'
        outputFileKey:
          type:
          - string
          - 'null'
          format: uuid
        errorCode:
          enum:
          - cancelled
          - timeout
          - queue_unavailable
          - provider_error
          - refused
          - output_truncated
          - output_invalid
          - input_too_long
          - file_expired
          - file_unsupported
          - file_not_utf8
          - file_damaged
          - file_encrypted
          - file_without_text
          - too_many_scanned_pages
          - internal_error
          - null
          type:
          - string
          - 'null'
          description: |-
            * `cancelled` - cancelled
            * `timeout` - timeout
            * `queue_unavailable` - queue_unavailable
            * `provider_error` - provider_error
            * `refused` - refused
            * `output_truncated` - output_truncated
            * `output_invalid` - output_invalid
            * `input_too_long` - input_too_long
            * `file_expired` - file_expired
            * `file_unsupported` - file_unsupported
            * `file_not_utf8` - file_not_utf8
            * `file_damaged` - file_damaged
            * `file_encrypted` - file_encrypted
            * `file_without_text` - file_without_text
            * `too_many_scanned_pages` - too_many_scanned_pages
            * `internal_error` - internal_error
          x-spec-enum-id: fbfcf975b6b2c73e
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - errorCode
      - fileKey
      - id
      - input
      - miniAppId
      - output
      - outputFileKey
      - result
      - status
    ContractAnalyzerResult:
      properties:
        title:
          minLength: 1
          title: Title
          type: string
        summary:
          minLength: 1
          title: Summary
          type: string
        clauses:
          items:
            $ref: '#/components/schemas/ContractClause'
          title: Clauses
          type: array
        pageCount:
          anyOf:
          - type: integer
          - type: 'null'
          title: Pagecount
        unverifiedClauseCount:
          title: Unverifiedclausecount
          type: integer
      required:
      - title
      - summary
      - clauses
      - pageCount
      - unverifiedClauseCount
      title: ContractAnalyzerResult
      type: object
    ContractClause:
      properties:
        title:
          minLength: 1
          title: Title
          type: string
        risk:
          enum:
          - high
          - medium
          - low
          title: Risk
          type: string
        quote:
          title: Quote
          type: string
        explanation:
          minLength: 1
          title: Explanation
          type: string
      required:
      - title
      - risk
      - quote
      - explanation
      title: ContractClause
      type: object
    CreateAiJobRequest:
      oneOf:
      - $ref: '#/components/schemas/ContractAnalyzerCreateJobRequest'
      - $ref: '#/components/schemas/EmailComposerCreateJobRequest'
      discriminator:
        propertyName: miniAppId
        mapping:
          contract-analyzer: '#/components/schemas/ContractAnalyzerCreateJobRequest'
          email-composer: '#/components/schemas/EmailComposerCreateJobRequest'
    EmailComposerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - email-composer
          type: string
          description: '* `email-composer` - email-composer'
          x-spec-enum-id: ce13373d7b453660
        input:
          $ref: '#/components/schemas/EmailComposerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    EmailComposerInput:
      type: object
      properties:
        instructions:
          type: string
          maxLength: 4000
        recipient:
          type: string
          default: ''
          maxLength: 200
        tone:
          enum:
          - friendly
          - formal
          - direct
          - apologetic
          type: string
          description: |-
            * `friendly` - friendly
            * `formal` - formal
            * `direct` - direct
            * `apologetic` - apologetic
          x-spec-enum-id: 8cb255a7fd7def9c
          default: friendly
        length:
          enum:
          - short
          - medium
          - long
          type: string
          description: |-
            * `short` - short
            * `medium` - medium
            * `long` - long
          x-spec-enum-id: dd07e4af172e9772
          default: medium
      required:
      - instructions
    EmailComposerInputRequest:
      type: object
      properties:
        instructions:
          type: string
          minLength: 1
          maxLength: 4000
        recipient:
          type: string
          default: ''
          maxLength: 200
        tone:
          enum:
          - friendly
          - formal
          - direct
          - apologetic
          type: string
          description: |-
            * `friendly` - friendly
            * `formal` - formal
            * `direct` - direct
            * `apologetic` - apologetic
          x-spec-enum-id: 8cb255a7fd7def9c
          default: friendly
        length:
          enum:
          - short
          - medium
          - long
          type: string
          description: |-
            * `short` - short
            * `medium` - medium
            * `long` - long
          x-spec-enum-id: dd07e4af172e9772
          default: medium
      required:
      - instructions
    EmailComposerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - email-composer
          type: string
          description: '* `email-composer` - email-composer'
          x-spec-enum-id: ce13373d7b453660
        input:
          $ref: '#/components/schemas/EmailComposerInput'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
        status:
          enum:
          - queued
          - running
          - done
          - failed
          type: string
          description: |-
            * `queued` - queued
            * `running` - running
            * `done` - done
            * `failed` - failed
          x-spec-enum-id: edea750ce1b1fa81
        output:
          type:
          - string
          - 'null'
        result:
          oneOf:
          - $ref: '#/components/schemas/EmailComposerResult'
          - type: 'null'
        outputFileKey:
          type:
          - string
          - 'null'
          format: uuid
        errorCode:
          enum:
          - cancelled
          - timeout
          - queue_unavailable
          - provider_error
          - refused
          - output_truncated
          - output_invalid
          - input_too_long
          - file_expired
          - file_unsupported
          - file_not_utf8
          - file_damaged
          - file_encrypted
          - file_without_text
          - too_many_scanned_pages
          - internal_error
          - null
          type:
          - string
          - 'null'
          description: |-
            * `cancelled` - cancelled
            * `timeout` - timeout
            * `queue_unavailable` - queue_unavailable
            * `provider_error` - provider_error
            * `refused` - refused
            * `output_truncated` - output_truncated
            * `output_invalid` - output_invalid
            * `input_too_long` - input_too_long
            * `file_expired` - file_expired
            * `file_unsupported` - file_unsupported
            * `file_not_utf8` - file_not_utf8
            * `file_damaged` - file_damaged
            * `file_encrypted` - file_encrypted
            * `file_without_text` - file_without_text
            * `too_many_scanned_pages` - too_many_scanned_pages
            * `internal_error` - internal_error
          x-spec-enum-id: fbfcf975b6b2c73e
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - errorCode
      - fileKey
      - id
      - input
      - miniAppId
      - output
      - outputFileKey
      - result
      - status
    EmailComposerResult:
      properties:
        subject:
          title: Subject
          type: string
        body:
          title: Body
          type: string
      required:
      - subject
      - body
      title: EmailComposerResult
      type: object
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    PatchedUpdateUserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 80
    Plan:
      type: object
      properties:
        id:
          enum:
          - free
          - starter
          - pro
          - premium
          type: string
          description: |-
            * `free` - free
            * `starter` - starter
            * `pro` - pro
            * `premium` - premium
          x-spec-enum-id: 53945ad72f55738b
        miniAppIds:
          type: array
          items:
            type: string
        monthlyAiCredits:
          type:
          - integer
          - 'null'
        maxFamily:
          type: integer
      required:
      - id
      - maxFamily
      - miniAppIds
      - monthlyAiCredits
    SendCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    Session:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    UploadedFile:
      type: object
      properties:
        fileKey:
          type: string
          format: uuid
      required:
      - fileKey
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
        planId:
          enum:
          - free
          - starter
          - pro
          - premium
          type: string
          description: |-
            * `free` - free
            * `starter` - starter
            * `pro` - pro
            * `premium` - premium
          x-spec-enum-id: 53945ad72f55738b
        effectivePlanId:
          enum:
          - free
          - starter
          - pro
          - premium
          type: string
          description: |-
            * `free` - free
            * `starter` - starter
            * `pro` - pro
            * `premium` - premium
          x-spec-enum-id: 53945ad72f55738b
          readOnly: true
        renewsAt:
          type:
          - string
          - 'null'
          format: date-time
        trialEndsAt:
          type:
          - string
          - 'null'
          format: date-time
        familyId:
          type:
          - string
          - 'null'
          format: uuid
        monthlyAiCredits:
          type:
          - integer
          - 'null'
          readOnly: true
        aiCreditsUsed:
          type: integer
          readOnly: true
        aiCreditsPeriodStart:
          type: string
          format: date
          readOnly: true
        aiCreditsResetAt:
          type: string
          format: date-time
          readOnly: true
        createdAt:
          type: string
          format: date-time
      required:
      - aiCreditsPeriodStart
      - aiCreditsResetAt
      - aiCreditsUsed
      - createdAt
      - displayName
      - effectivePlanId
      - email
      - familyId
      - id
      - monthlyAiCredits
      - planId
      - renewsAt
      - trialEndsAt
    VerifyCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: string
        retryAfterSeconds:
          type: integer
        attemptsLeft:
          type: integer
      required:
      - code
      - message
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
