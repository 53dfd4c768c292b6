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
  /auth/logout-others:
    post:
      operationId: logOutOtherDevices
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
  /billing/apple-notifications:
    post:
      operationId: receiveAppleNotification
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppleNotificationRequest'
        required: true
      responses:
        '200':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /billing/purchases:
    post:
      operationId: submitPurchase
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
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
  /documents:
    post:
      operationId: renderDocument
      description: Lays out text as a file. It spends no credit, needs no plan and
        stores nothing.
      tags:
      - documents
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RenderDocumentRequest'
        required: true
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
  /family:
    get:
      operationId: getFamily
      tags:
      - family
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Family'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /family/invites:
    post:
      operationId: createInvite
      tags:
      - family
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateInviteRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /family/invites/{id}:
    delete:
      operationId: deleteInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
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
  /family/invites/{id}/accept:
    post:
      operationId: acceptInvite
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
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
  /family/members/{id}:
    delete:
      operationId: removeMember
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - family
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
    delete:
      operationId: deleteMe
      tags:
      - me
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
  /prices:
    get:
      operationId: listPrices
      parameters:
      - in: query
        name: symbols
        schema:
          type: string
          minLength: 1
        description: Comma-separated, such as `AAPL,BTC/USD`.
        required: true
      tags:
      - prices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Price'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /rates:
    get:
      operationId: getRates
      parameters:
      - in: query
        name: base
        schema:
          type: string
          minLength: 1
          default: USD
          pattern: ^[A-Za-z]{3}$
      - in: query
        name: date
        schema:
          type: string
          format: date
      tags:
      - rates
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RateTable'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /speed-test/download:
    get:
      operationId: downloadSpeedTest
      parameters:
      - in: query
        name: bytes
        schema:
          type: integer
          maximum: 4194304
          minimum: 1
        required: true
      tags:
      - speed-test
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
  /speed-test/ping:
    get:
      operationId: pingSpeedTest
      description: Not rate-limited, because the counter's database write would add
        to the measured time.
      tags:
      - speed-test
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
  /speed-test/upload:
    post:
      operationId: uploadSpeedTest
      description: Counts and discards a body of any type.
      tags:
      - speed-test
      requestBody:
        content:
          '*/*':
            schema:
              type: string
              format: binary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpeedTestUpload'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /sync/notes:
    post:
      operationId: syncNotes
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncNotesRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncedNotes'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /travel/flights:
    get:
      operationId: listFlights
      parameters:
      - in: query
        name: adults
        schema:
          type: integer
          maximum: 6
          minimum: 1
        required: true
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        required: true
      - in: query
        name: destination
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}(,[A-Z]{3}){0,5}$
        required: true
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Omitted for a one-way trip.
      - in: query
        name: origin
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}(,[A-Z]{3}){0,5}$
        description: Comma-separated IATA codes.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - travel
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FlightOffer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
  /travel/hotels:
    get:
      operationId: listHotels
      parameters:
      - in: query
        name: adults
        schema:
          type: integer
          maximum: 6
          minimum: 1
        required: true
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Z]{3}$
        required: true
      - in: query
        name: destination
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - travel
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/HotelOffer'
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
      - $ref: '#/components/schemas/BackgroundRemoverJob'
      - $ref: '#/components/schemas/CalorieTrackerJob'
      - $ref: '#/components/schemas/CaptionGeneratorJob'
      - $ref: '#/components/schemas/ContractAnalyzerJob'
      - $ref: '#/components/schemas/CoverLetterWriterJob'
      - $ref: '#/components/schemas/EmailComposerJob'
      - $ref: '#/components/schemas/ImageGeneratorJob'
      - $ref: '#/components/schemas/InvestmentAdvisorJob'
      - $ref: '#/components/schemas/JournalJob'
      - $ref: '#/components/schemas/LogoMakerJob'
      - $ref: '#/components/schemas/MusicComposerJob'
      - $ref: '#/components/schemas/PresentationMakerJob'
      - $ref: '#/components/schemas/ResumeBuilderJob'
      - $ref: '#/components/schemas/SpeechToTextJob'
      - $ref: '#/components/schemas/SummarizerJob'
      - $ref: '#/components/schemas/TaxCalculatorJob'
      - $ref: '#/components/schemas/TranslatorJob'
      - $ref: '#/components/schemas/TravelPlannerJob'
      - $ref: '#/components/schemas/VideoScriptWriterJob'
      - $ref: '#/components/schemas/WorkoutPlannerJob'
      discriminator:
        propertyName: miniAppId
        mapping:
          background-remover: '#/components/schemas/BackgroundRemoverJob'
          calorie-tracker: '#/components/schemas/CalorieTrackerJob'
          caption-generator: '#/components/schemas/CaptionGeneratorJob'
          contract-analyzer: '#/components/schemas/ContractAnalyzerJob'
          cover-letter-writer: '#/components/schemas/CoverLetterWriterJob'
          email-composer: '#/components/schemas/EmailComposerJob'
          image-generator: '#/components/schemas/ImageGeneratorJob'
          investment-advisor: '#/components/schemas/InvestmentAdvisorJob'
          journal: '#/components/schemas/JournalJob'
          logo-maker: '#/components/schemas/LogoMakerJob'
          music-composer: '#/components/schemas/MusicComposerJob'
          presentation-maker: '#/components/schemas/PresentationMakerJob'
          resume-builder: '#/components/schemas/ResumeBuilderJob'
          speech-to-text: '#/components/schemas/SpeechToTextJob'
          summarizer: '#/components/schemas/SummarizerJob'
          tax-calculator: '#/components/schemas/TaxCalculatorJob'
          translator: '#/components/schemas/TranslatorJob'
          travel-planner: '#/components/schemas/TravelPlannerJob'
          video-script-writer: '#/components/schemas/VideoScriptWriterJob'
          workout-planner: '#/components/schemas/WorkoutPlannerJob'
    AppleNotificationRequest:
      type: object
      properties:
        signedPayload:
          type: string
          minLength: 1
          maxLength: 65536
      required:
      - signedPayload
    AssetShare:
      properties:
        assetClass:
          enum:
          - stocks
          - realEstate
          - bonds
          - gold
          - cash
          title: Assetclass
          type: string
        percent:
          maximum: 100
          minimum: 1
          title: Percent
          type: integer
        reason:
          title: Reason
          type: string
      required:
      - assetClass
      - percent
      - reason
      title: AssetShare
      type: object
    BackgroundRemoverCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - background-remover
          type: string
          description: '* `background-remover` - background-remover'
          x-spec-enum-id: 40d7edf0969e63c0
        input:
          $ref: '#/components/schemas/BackgroundRemoverInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    BackgroundRemoverInput:
      type: object
      properties:
        background:
          type: string
          default: transparent
          pattern: ^(transparent|#[0-9A-Fa-f]{6})$
    BackgroundRemoverInputRequest:
      type: object
      properties:
        background:
          type: string
          minLength: 1
          default: transparent
          pattern: ^(transparent|#[0-9A-Fa-f]{6})$
    BackgroundRemoverJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - background-remover
          type: string
          description: '* `background-remover` - background-remover'
          x-spec-enum-id: 40d7edf0969e63c0
        input:
          $ref: '#/components/schemas/BackgroundRemoverInput'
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
          - $ref: '#/components/schemas/PictureResult'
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
    BlockRequest:
      type: object
      properties:
        type:
          enum:
          - title
          - heading
          - subheading
          - detail
          - paragraph
          - bullet
          type: string
          description: |-
            * `title` - title
            * `heading` - heading
            * `subheading` - subheading
            * `detail` - detail
            * `paragraph` - paragraph
            * `bullet` - bullet
          x-spec-enum-id: 6510297db44b4862
        text:
          type: string
          maxLength: 30000
      required:
      - text
      - type
    CalorieTrackerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - calorie-tracker
          type: string
          description: '* `calorie-tracker` - calorie-tracker'
          x-spec-enum-id: dbaebfdaa79eb86d
        input:
          $ref: '#/components/schemas/CalorieTrackerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    CalorieTrackerInput:
      type: object
      properties:
        description:
          type: string
          default: ''
          maxLength: 1000
    CalorieTrackerInputRequest:
      type: object
      properties:
        description:
          type: string
          default: ''
          maxLength: 1000
    CalorieTrackerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - calorie-tracker
          type: string
          description: '* `calorie-tracker` - calorie-tracker'
          x-spec-enum-id: dbaebfdaa79eb86d
        input:
          $ref: '#/components/schemas/CalorieTrackerInput'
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
          - $ref: '#/components/schemas/CalorieTrackerResult'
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
    CalorieTrackerResult:
      properties:
        items:
          items:
            $ref: '#/components/schemas/MealItem'
          maxItems: 20
          title: Items
          type: array
      required:
      - items
      title: CalorieTrackerResult
      type: object
    Caption:
      properties:
        text:
          minLength: 1
          title: Text
          type: string
        hashtags:
          items:
            type: string
          title: Hashtags
          type: array
        characterCount:
          title: Charactercount
          type: integer
      required:
      - text
      - hashtags
      - characterCount
      title: Caption
      type: object
    CaptionGeneratorCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - caption-generator
          type: string
          description: '* `caption-generator` - caption-generator'
          x-spec-enum-id: 813922ae20656797
        input:
          $ref: '#/components/schemas/CaptionGeneratorInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    CaptionGeneratorInput:
      type: object
      properties:
        topic:
          type: string
          maxLength: 2000
        platform:
          enum:
          - instagram
          - tiktok
          - x
          - linkedin
          - threads
          type: string
          description: |-
            * `instagram` - instagram
            * `tiktok` - tiktok
            * `x` - x
            * `linkedin` - linkedin
            * `threads` - threads
          x-spec-enum-id: 279b722ad1f480a6
          default: instagram
        tone:
          enum:
          - casual
          - funny
          - inspiring
          - professional
          type: string
          description: |-
            * `casual` - casual
            * `funny` - funny
            * `inspiring` - inspiring
            * `professional` - professional
          x-spec-enum-id: 910b548bebee8f89
          default: casual
      required:
      - topic
    CaptionGeneratorInputRequest:
      type: object
      properties:
        topic:
          type: string
          minLength: 1
          maxLength: 2000
        platform:
          enum:
          - instagram
          - tiktok
          - x
          - linkedin
          - threads
          type: string
          description: |-
            * `instagram` - instagram
            * `tiktok` - tiktok
            * `x` - x
            * `linkedin` - linkedin
            * `threads` - threads
          x-spec-enum-id: 279b722ad1f480a6
          default: instagram
        tone:
          enum:
          - casual
          - funny
          - inspiring
          - professional
          type: string
          description: |-
            * `casual` - casual
            * `funny` - funny
            * `inspiring` - inspiring
            * `professional` - professional
          x-spec-enum-id: 910b548bebee8f89
          default: casual
      required:
      - topic
    CaptionGeneratorJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - caption-generator
          type: string
          description: '* `caption-generator` - caption-generator'
          x-spec-enum-id: 813922ae20656797
        input:
          $ref: '#/components/schemas/CaptionGeneratorInput'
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
          - $ref: '#/components/schemas/CaptionGeneratorResult'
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
    CaptionGeneratorResult:
      properties:
        characterLimit:
          title: Characterlimit
          type: integer
        captions:
          items:
            $ref: '#/components/schemas/Caption'
          title: Captions
          type: array
      required:
      - characterLimit
      - captions
      title: CaptionGeneratorResult
      type: object
    CareerDocument:
      properties:
        title:
          title: Title
          type: string
        blocks:
          items:
            $ref: '#/components/schemas/DocumentBlock'
          title: Blocks
          type: array
      required:
      - title
      - blocks
      title: CareerDocument
      type: object
    CareerProfile:
      type: object
      properties:
        name:
          type: string
          maxLength: 100
        contact:
          type: string
          default: ''
          maxLength: 300
        experience:
          type: string
          maxLength: 12000
        education:
          type: string
          default: ''
          maxLength: 3000
        skills:
          type: string
          default: ''
          maxLength: 2000
      required:
      - experience
      - name
    CareerProfileRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 100
        contact:
          type: string
          default: ''
          maxLength: 300
        experience:
          type: string
          minLength: 1
          maxLength: 12000
        education:
          type: string
          default: ''
          maxLength: 3000
        skills:
          type: string
          default: ''
          maxLength: 2000
      required:
      - experience
      - name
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
    CoverLetterWriterCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - cover-letter-writer
          type: string
          description: '* `cover-letter-writer` - cover-letter-writer'
          x-spec-enum-id: 700915bf2af0a084
        input:
          $ref: '#/components/schemas/CoverLetterWriterInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    CoverLetterWriterInput:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/CareerProfile'
        jobPosting:
          type: string
          maxLength: 12000
        tone:
          enum:
          - professional
          - warm
          - confident
          type: string
          description: |-
            * `professional` - professional
            * `warm` - warm
            * `confident` - confident
          x-spec-enum-id: e9d12d3195c186c0
          default: professional
      required:
      - jobPosting
      - profile
    CoverLetterWriterInputRequest:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/CareerProfileRequest'
        jobPosting:
          type: string
          minLength: 1
          maxLength: 12000
        tone:
          enum:
          - professional
          - warm
          - confident
          type: string
          description: |-
            * `professional` - professional
            * `warm` - warm
            * `confident` - confident
          x-spec-enum-id: e9d12d3195c186c0
          default: professional
      required:
      - jobPosting
      - profile
    CoverLetterWriterJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - cover-letter-writer
          type: string
          description: '* `cover-letter-writer` - cover-letter-writer'
          x-spec-enum-id: 700915bf2af0a084
        input:
          $ref: '#/components/schemas/CoverLetterWriterInput'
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
          - $ref: '#/components/schemas/CareerDocument'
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
    CreateAiJobRequest:
      oneOf:
      - $ref: '#/components/schemas/BackgroundRemoverCreateJobRequest'
      - $ref: '#/components/schemas/CalorieTrackerCreateJobRequest'
      - $ref: '#/components/schemas/CaptionGeneratorCreateJobRequest'
      - $ref: '#/components/schemas/ContractAnalyzerCreateJobRequest'
      - $ref: '#/components/schemas/CoverLetterWriterCreateJobRequest'
      - $ref: '#/components/schemas/EmailComposerCreateJobRequest'
      - $ref: '#/components/schemas/ImageGeneratorCreateJobRequest'
      - $ref: '#/components/schemas/InvestmentAdvisorCreateJobRequest'
      - $ref: '#/components/schemas/JournalCreateJobRequest'
      - $ref: '#/components/schemas/LogoMakerCreateJobRequest'
      - $ref: '#/components/schemas/MusicComposerCreateJobRequest'
      - $ref: '#/components/schemas/PresentationMakerCreateJobRequest'
      - $ref: '#/components/schemas/ResumeBuilderCreateJobRequest'
      - $ref: '#/components/schemas/SpeechToTextCreateJobRequest'
      - $ref: '#/components/schemas/SummarizerCreateJobRequest'
      - $ref: '#/components/schemas/TaxCalculatorCreateJobRequest'
      - $ref: '#/components/schemas/TranslatorCreateJobRequest'
      - $ref: '#/components/schemas/TravelPlannerCreateJobRequest'
      - $ref: '#/components/schemas/VideoScriptWriterCreateJobRequest'
      - $ref: '#/components/schemas/WorkoutPlannerCreateJobRequest'
      discriminator:
        propertyName: miniAppId
        mapping:
          background-remover: '#/components/schemas/BackgroundRemoverCreateJobRequest'
          calorie-tracker: '#/components/schemas/CalorieTrackerCreateJobRequest'
          caption-generator: '#/components/schemas/CaptionGeneratorCreateJobRequest'
          contract-analyzer: '#/components/schemas/ContractAnalyzerCreateJobRequest'
          cover-letter-writer: '#/components/schemas/CoverLetterWriterCreateJobRequest'
          email-composer: '#/components/schemas/EmailComposerCreateJobRequest'
          image-generator: '#/components/schemas/ImageGeneratorCreateJobRequest'
          investment-advisor: '#/components/schemas/InvestmentAdvisorCreateJobRequest'
          journal: '#/components/schemas/JournalCreateJobRequest'
          logo-maker: '#/components/schemas/LogoMakerCreateJobRequest'
          music-composer: '#/components/schemas/MusicComposerCreateJobRequest'
          presentation-maker: '#/components/schemas/PresentationMakerCreateJobRequest'
          resume-builder: '#/components/schemas/ResumeBuilderCreateJobRequest'
          speech-to-text: '#/components/schemas/SpeechToTextCreateJobRequest'
          summarizer: '#/components/schemas/SummarizerCreateJobRequest'
          tax-calculator: '#/components/schemas/TaxCalculatorCreateJobRequest'
          translator: '#/components/schemas/TranslatorCreateJobRequest'
          travel-planner: '#/components/schemas/TravelPlannerCreateJobRequest'
          video-script-writer: '#/components/schemas/VideoScriptWriterCreateJobRequest'
          workout-planner: '#/components/schemas/WorkoutPlannerCreateJobRequest'
    CreateInviteRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    DocumentBlock:
      properties:
        type:
          enum:
          - title
          - heading
          - subheading
          - detail
          - paragraph
          - bullet
          title: Type
          type: string
        text:
          title: Text
          type: string
      required:
      - type
      - text
      title: DocumentBlock
      type: object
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
    Exercise:
      properties:
        name:
          minLength: 1
          title: Name
          type: string
        setCount:
          maximum: 6
          minimum: 1
          title: Setcount
          type: integer
        repetitions:
          title: Repetitions
          type: string
        restSec:
          maximum: 600
          minimum: 0
          title: Restsec
          type: integer
        tip:
          title: Tip
          type: string
      required:
      - name
      - setCount
      - repetitions
      - restSec
      - tip
      title: Exercise
      type: object
    Family:
      type: object
      properties:
        id:
          type:
          - string
          - 'null'
          format: uuid
          description: Null when the user has no family.
        ownerId:
          type:
          - string
          - 'null'
          format: uuid
        isActive:
          type: boolean
          description: Whether the owner's plan is being shared.
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        members:
          type: array
          items:
            $ref: '#/components/schemas/FamilyMember'
          description: The owner is first.
        invites:
          type: array
          items:
            $ref: '#/components/schemas/Invite'
          description: Empty except for the owner.
        receivedInvites:
          type: array
          items:
            $ref: '#/components/schemas/ReceivedInvite'
      required:
      - id
      - invites
      - isActive
      - memberIds
      - members
      - ownerId
      - receivedInvites
    FamilyMember:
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
      required:
      - displayName
      - email
      - id
    FlightOffer:
      type: object
      properties:
        price:
          type: string
          description: A decimal in the requested currency.
        airlines:
          type: array
          items:
            type: string
        origin:
          type: string
        destination:
          type: string
        departsAt:
          type: string
          description: YYYY-MM-DD HH:mm at origin.
        arrivesAt:
          type: string
          description: YYYY-MM-DD HH:mm at destination.
        durationMinutes:
          type: integer
        stopCount:
          type: integer
        url:
          type:
          - string
          - 'null'
          description: Always HTTPS.
      required:
      - airlines
      - arrivesAt
      - departsAt
      - destination
      - durationMinutes
      - origin
      - price
      - stopCount
      - url
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    HotelOffer:
      type: object
      properties:
        name:
          type: string
        price:
          type: string
          description: Per night, a decimal in the requested currency.
        totalPrice:
          type:
          - string
          - 'null'
        rating:
          type:
          - number
          - 'null'
          format: double
        starCount:
          type:
          - integer
          - 'null'
        url:
          type:
          - string
          - 'null'
          description: Always HTTPS.
      required:
      - name
      - price
      - rating
      - starCount
      - totalPrice
      - url
    ImageGeneratorCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - image-generator
          type: string
          description: '* `image-generator` - image-generator'
          x-spec-enum-id: b3c26f2e2513c844
        input:
          $ref: '#/components/schemas/ImageGeneratorInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    ImageGeneratorInput:
      type: object
      properties:
        prompt:
          type: string
          maxLength: 1000
        style:
          enum:
          - photo
          - illustration
          - watercolor
          - render
          - sketch
          type: string
          description: |-
            * `photo` - photo
            * `illustration` - illustration
            * `watercolor` - watercolor
            * `render` - render
            * `sketch` - sketch
          x-spec-enum-id: 7f932442f0804d4d
          default: photo
        shape:
          enum:
          - square
          - portrait
          - landscape
          type: string
          description: |-
            * `square` - square
            * `portrait` - portrait
            * `landscape` - landscape
          x-spec-enum-id: b491782b56389bb9
          default: square
      required:
      - prompt
    ImageGeneratorInputRequest:
      type: object
      properties:
        prompt:
          type: string
          minLength: 1
          maxLength: 1000
        style:
          enum:
          - photo
          - illustration
          - watercolor
          - render
          - sketch
          type: string
          description: |-
            * `photo` - photo
            * `illustration` - illustration
            * `watercolor` - watercolor
            * `render` - render
            * `sketch` - sketch
          x-spec-enum-id: 7f932442f0804d4d
          default: photo
        shape:
          enum:
          - square
          - portrait
          - landscape
          type: string
          description: |-
            * `square` - square
            * `portrait` - portrait
            * `landscape` - landscape
          x-spec-enum-id: b491782b56389bb9
          default: square
      required:
      - prompt
    ImageGeneratorJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - image-generator
          type: string
          description: '* `image-generator` - image-generator'
          x-spec-enum-id: b3c26f2e2513c844
        input:
          $ref: '#/components/schemas/ImageGeneratorInput'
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
          - $ref: '#/components/schemas/PictureResult'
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
    InvestmentAdvisorCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - investment-advisor
          type: string
          description: '* `investment-advisor` - investment-advisor'
          x-spec-enum-id: 285f9d26a7c42a5d
        input:
          $ref: '#/components/schemas/InvestmentAdvisorInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    InvestmentAdvisorInput:
      type: object
      properties:
        goal:
          type: string
          maxLength: 500
        horizonYears:
          type: integer
          maximum: 40
          minimum: 1
        risk:
          enum:
          - medium
          - low
          - high
          type: string
          description: |-
            * `medium` - medium
            * `low` - low
            * `high` - high
          x-spec-enum-id: afed52fc21ec10d3
          default: medium
        currency:
          type: string
          default: USD
          pattern: ^[A-Z]{3}$
        initialMinor:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
          default: 0
        monthlyMinor:
          type: integer
          maximum: 9999999999
          minimum: 0
          format: int64
          default: 0
      required:
      - goal
      - horizonYears
    InvestmentAdvisorInputRequest:
      type: object
      properties:
        goal:
          type: string
          minLength: 1
          maxLength: 500
        horizonYears:
          type: integer
          maximum: 40
          minimum: 1
        risk:
          enum:
          - medium
          - low
          - high
          type: string
          description: |-
            * `medium` - medium
            * `low` - low
            * `high` - high
          x-spec-enum-id: afed52fc21ec10d3
          default: medium
        currency:
          type: string
          minLength: 1
          default: USD
          pattern: ^[A-Z]{3}$
        initialMinor:
          type: integer
          maximum: 999999999999
          minimum: 0
          format: int64
          default: 0
        monthlyMinor:
          type: integer
          maximum: 9999999999
          minimum: 0
          format: int64
          default: 0
      required:
      - goal
      - horizonYears
    InvestmentAdvisorJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - investment-advisor
          type: string
          description: '* `investment-advisor` - investment-advisor'
          x-spec-enum-id: 285f9d26a7c42a5d
        input:
          $ref: '#/components/schemas/InvestmentAdvisorInput'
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
          - $ref: '#/components/schemas/InvestmentAdvisorResult'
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
    InvestmentAdvisorResult:
      properties:
        summary:
          minLength: 1
          title: Summary
          type: string
        allocation:
          items:
            $ref: '#/components/schemas/AssetShare'
          maxItems: 5
          minItems: 1
          title: Allocation
          type: array
        nextSteps:
          items:
            type: string
          title: Nextsteps
          type: array
        goal:
          title: Goal
          type: string
        currency:
          title: Currency
          type: string
        annualReturnPercent:
          title: Annualreturnpercent
          type: string
        projection:
          items:
            $ref: '#/components/schemas/ProjectedYear'
          title: Projection
          type: array
      required:
      - summary
      - allocation
      - nextSteps
      - goal
      - currency
      - annualReturnPercent
      - projection
      title: InvestmentAdvisorResult
      type: object
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        status:
          enum:
          - pending
          - accepted
          - expired
          type: string
          description: |-
            * `pending` - pending
            * `accepted` - accepted
            * `expired` - expired
          x-spec-enum-id: 6aa9f1cfa72e215a
        expiresAt:
          type: string
          format: date-time
      required:
      - email
      - expiresAt
      - id
      - status
    JournalCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - journal
          type: string
          description: '* `journal` - journal'
          x-spec-enum-id: 773c2a00bd058ebc
        input:
          $ref: '#/components/schemas/JournalInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    JournalInput:
      type: object
      properties:
        text:
          type: string
          maxLength: 20000
        mood:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - mood
      - text
    JournalInputRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 20000
        mood:
          type: integer
          maximum: 5
          minimum: 1
      required:
      - mood
      - text
    JournalJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - journal
          type: string
          description: '* `journal` - journal'
          x-spec-enum-id: 773c2a00bd058ebc
        input:
          $ref: '#/components/schemas/JournalInput'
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
          - $ref: '#/components/schemas/JournalResult'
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
    JournalResult:
      properties:
        needsHelp:
          title: Needshelp
          type: boolean
        insight:
          title: Insight
          type: string
      required:
      - needsHelp
      - insight
      title: JournalResult
      type: object
    LogoMakerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - logo-maker
          type: string
          description: '* `logo-maker` - logo-maker'
          x-spec-enum-id: 342986e68d90b57f
        input:
          $ref: '#/components/schemas/LogoMakerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    LogoMakerInput:
      type: object
      properties:
        brandName:
          type: string
          maxLength: 60
        description:
          type: string
          default: ''
          maxLength: 500
        style:
          enum:
          - minimal
          - playful
          - elegant
          - bold
          - vintage
          type: string
          description: |-
            * `minimal` - minimal
            * `playful` - playful
            * `elegant` - elegant
            * `bold` - bold
            * `vintage` - vintage
          x-spec-enum-id: 3f5011cb811536a0
          default: minimal
        shape:
          enum:
          - symbol
          - wordmark
          - emblem
          type: string
          description: |-
            * `symbol` - symbol
            * `wordmark` - wordmark
            * `emblem` - emblem
          x-spec-enum-id: 29d9c29d53d13e81
          default: symbol
        color:
          enum:
          - blue
          - green
          - red
          - orange
          - purple
          - black
          type: string
          description: |-
            * `blue` - blue
            * `green` - green
            * `red` - red
            * `orange` - orange
            * `purple` - purple
            * `black` - black
          x-spec-enum-id: db989952ba6fa46c
          default: blue
      required:
      - brandName
    LogoMakerInputRequest:
      type: object
      properties:
        brandName:
          type: string
          minLength: 1
          maxLength: 60
        description:
          type: string
          default: ''
          maxLength: 500
        style:
          enum:
          - minimal
          - playful
          - elegant
          - bold
          - vintage
          type: string
          description: |-
            * `minimal` - minimal
            * `playful` - playful
            * `elegant` - elegant
            * `bold` - bold
            * `vintage` - vintage
          x-spec-enum-id: 3f5011cb811536a0
          default: minimal
        shape:
          enum:
          - symbol
          - wordmark
          - emblem
          type: string
          description: |-
            * `symbol` - symbol
            * `wordmark` - wordmark
            * `emblem` - emblem
          x-spec-enum-id: 29d9c29d53d13e81
          default: symbol
        color:
          enum:
          - blue
          - green
          - red
          - orange
          - purple
          - black
          type: string
          description: |-
            * `blue` - blue
            * `green` - green
            * `red` - red
            * `orange` - orange
            * `purple` - purple
            * `black` - black
          x-spec-enum-id: db989952ba6fa46c
          default: blue
      required:
      - brandName
    LogoMakerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - logo-maker
          type: string
          description: '* `logo-maker` - logo-maker'
          x-spec-enum-id: 342986e68d90b57f
        input:
          $ref: '#/components/schemas/LogoMakerInput'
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
          - $ref: '#/components/schemas/PictureResult'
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
    MealItem:
      properties:
        name:
          minLength: 1
          title: Name
          type: string
        kcal:
          maximum: 9999
          minimum: 0
          title: Kcal
          type: integer
        protein:
          maximum: 999
          minimum: 0
          title: Protein
          type: integer
        carb:
          maximum: 999
          minimum: 0
          title: Carb
          type: integer
        fat:
          maximum: 999
          minimum: 0
          title: Fat
          type: integer
      required:
      - name
      - kcal
      - protein
      - carb
      - fat
      title: MealItem
      type: object
    MusicComposerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - music-composer
          type: string
          description: '* `music-composer` - music-composer'
          x-spec-enum-id: 8c0bb68030de557a
        input:
          $ref: '#/components/schemas/MusicComposerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    MusicComposerInput:
      type: object
      properties:
        mood:
          enum:
          - calm
          - happy
          - melancholic
          - dramatic
          - dreamy
          type: string
          description: |-
            * `calm` - calm
            * `happy` - happy
            * `melancholic` - melancholic
            * `dramatic` - dramatic
            * `dreamy` - dreamy
          x-spec-enum-id: 427a4e5f00122596
          default: calm
        tempoBpm:
          type: integer
          maximum: 180
          minimum: 50
          default: 90
        durationSec:
          type: integer
          maximum: 120
          minimum: 15
          default: 30
        description:
          type: string
          default: ''
          maxLength: 500
    MusicComposerInputRequest:
      type: object
      properties:
        mood:
          enum:
          - calm
          - happy
          - melancholic
          - dramatic
          - dreamy
          type: string
          description: |-
            * `calm` - calm
            * `happy` - happy
            * `melancholic` - melancholic
            * `dramatic` - dramatic
            * `dreamy` - dreamy
          x-spec-enum-id: 427a4e5f00122596
          default: calm
        tempoBpm:
          type: integer
          maximum: 180
          minimum: 50
          default: 90
        durationSec:
          type: integer
          maximum: 120
          minimum: 15
          default: 30
        description:
          type: string
          default: ''
          maxLength: 500
    MusicComposerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - music-composer
          type: string
          description: '* `music-composer` - music-composer'
          x-spec-enum-id: 8c0bb68030de557a
        input:
          $ref: '#/components/schemas/MusicComposerInput'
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
          - $ref: '#/components/schemas/MusicComposerResult'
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
    MusicComposerResult:
      properties:
        title:
          title: Title
          type: string
        tempoBpm:
          title: Tempobpm
          type: integer
        durationSec:
          title: Durationsec
          type: number
        peaks:
          items:
            type: integer
          title: Peaks
          type: array
        midiBase64:
          title: Midibase64
          type: string
      required:
      - title
      - tempoBpm
      - durationSec
      - peaks
      - midiBase64
      title: MusicComposerResult
      type: object
    Note:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
        tags:
          type: array
          items:
            type: string
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - body
      - deleted
      - id
      - tags
      - updatedAt
    NoteRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        body:
          type: string
        tags:
          type: array
          items:
            type: string
            minLength: 1
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - body
      - deleted
      - id
      - tags
      - updatedAt
    PatchedUpdateUserRequest:
      type: object
      properties:
        displayName:
          type: string
          maxLength: 80
    PictureResult:
      properties:
        title:
          title: Title
          type: string
        width:
          title: Width
          type: integer
        height:
          title: Height
          type: integer
      required:
      - title
      - width
      - height
      title: PictureResult
      type: object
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
    PresentationMakerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - presentation-maker
          type: string
          description: '* `presentation-maker` - presentation-maker'
          x-spec-enum-id: 43f3727cd783e96b
        input:
          $ref: '#/components/schemas/PresentationMakerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    PresentationMakerInput:
      type: object
      properties:
        topic:
          type: string
          maxLength: 2000
        audience:
          type: string
          default: ''
          maxLength: 200
        slideCount:
          type: integer
          maximum: 15
          minimum: 3
          default: 8
        theme:
          enum:
          - midnight
          - paper
          - forest
          - sand
          type: string
          description: |-
            * `midnight` - midnight
            * `paper` - paper
            * `forest` - forest
            * `sand` - sand
          x-spec-enum-id: eb06596d1beb24a9
          default: midnight
      required:
      - topic
    PresentationMakerInputRequest:
      type: object
      properties:
        topic:
          type: string
          minLength: 1
          maxLength: 2000
        audience:
          type: string
          default: ''
          maxLength: 200
        slideCount:
          type: integer
          maximum: 15
          minimum: 3
          default: 8
        theme:
          enum:
          - midnight
          - paper
          - forest
          - sand
          type: string
          description: |-
            * `midnight` - midnight
            * `paper` - paper
            * `forest` - forest
            * `sand` - sand
          x-spec-enum-id: eb06596d1beb24a9
          default: midnight
      required:
      - topic
    PresentationMakerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - presentation-maker
          type: string
          description: '* `presentation-maker` - presentation-maker'
          x-spec-enum-id: 43f3727cd783e96b
        input:
          $ref: '#/components/schemas/PresentationMakerInput'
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
          - $ref: '#/components/schemas/PresentationMakerResult'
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
    PresentationMakerResult:
      properties:
        slides:
          items:
            $ref: '#/components/schemas/Slide'
          maxItems: 20
          minItems: 2
          title: Slides
          type: array
        theme:
          $ref: '#/components/schemas/SlideTheme'
      required:
      - slides
      - theme
      title: PresentationMakerResult
      type: object
    Price:
      type: object
      properties:
        symbol:
          type: string
        price:
          type: string
        currency:
          type: string
        at:
          type: string
          format: date-time
      required:
      - at
      - currency
      - price
      - symbol
    ProjectedYear:
      properties:
        year:
          title: Year
          type: integer
        paidInMinor:
          title: Paidinminor
          type: integer
        valueMinor:
          title: Valueminor
          type: integer
      required:
      - year
      - paidInMinor
      - valueMinor
      title: ProjectedYear
      type: object
    PurchaseRequest:
      type: object
      properties:
        store:
          type: string
          minLength: 1
          description: '`apple` or `google`.'
          maxLength: 16
        proof:
          type: string
          minLength: 1
          description: Apple's signed transaction, or Play's purchase token.
          maxLength: 65536
      required:
      - proof
      - store
    RateTable:
      type: object
      properties:
        base:
          type: string
        date:
          type: string
          format: date
        rates:
          type: object
          additionalProperties:
            type: string
      required:
      - base
      - date
      - rates
    ReceivedInvite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        owner:
          $ref: '#/components/schemas/FamilyMember'
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - owner
    RejectedNote:
      type: object
      properties:
        index:
          type: integer
          description: The index in the request's `notes`.
        code:
          enum:
          - invalid_note
          - note_too_large
          type: string
          description: |-
            * `invalid_note` - invalid_note
            * `note_too_large` - note_too_large
          x-spec-enum-id: 5d99a8cf15ef9a56
      required:
      - code
      - index
    RenderDocumentRequest:
      type: object
      properties:
        format:
          enum:
          - pdf
          - docx
          type: string
          description: |-
            * `pdf` - pdf
            * `docx` - docx
          x-spec-enum-id: 163e9b48de4c07c0
        pageSize:
          enum:
          - a4
          - letter
          type: string
          description: |-
            * `a4` - a4
            * `letter` - letter
          x-spec-enum-id: 3694708757bfeb18
          default: a4
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/BlockRequest'
          maxItems: 300
          minItems: 1
      required:
      - blocks
      - format
    ResumeBuilderCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - resume-builder
          type: string
          description: '* `resume-builder` - resume-builder'
          x-spec-enum-id: 0cb249704d4f56ae
        input:
          $ref: '#/components/schemas/ResumeBuilderInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    ResumeBuilderInput:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/CareerProfile'
        jobPosting:
          type: string
          default: ''
          maxLength: 12000
      required:
      - profile
    ResumeBuilderInputRequest:
      type: object
      properties:
        profile:
          $ref: '#/components/schemas/CareerProfileRequest'
        jobPosting:
          type: string
          default: ''
          maxLength: 12000
      required:
      - profile
    ResumeBuilderJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - resume-builder
          type: string
          description: '* `resume-builder` - resume-builder'
          x-spec-enum-id: 0cb249704d4f56ae
        input:
          $ref: '#/components/schemas/ResumeBuilderInput'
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
          - $ref: '#/components/schemas/CareerDocument'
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
    Slide:
      properties:
        title:
          maxLength: 120
          minLength: 1
          title: Title
          type: string
        bullets:
          items:
            maxLength: 160
            type: string
          maxItems: 6
          title: Bullets
          type: array
        notes:
          title: Notes
          type: string
      required:
      - title
      - bullets
      - notes
      title: Slide
      type: object
    SlideTheme:
      properties:
        background:
          title: Background
          type: string
        title:
          title: Title
          type: string
        text:
          title: Text
          type: string
      required:
      - background
      - title
      - text
      title: SlideTheme
      type: object
    SpeechToTextCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - speech-to-text
          type: string
          description: '* `speech-to-text` - speech-to-text'
          x-spec-enum-id: 084f5955050e620a
        input:
          $ref: '#/components/schemas/SpeechToTextInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    SpeechToTextInput:
      type: object
      properties:
        splitSentences:
          type: boolean
          default: false
    SpeechToTextInputRequest:
      type: object
      properties:
        splitSentences:
          type: boolean
          default: false
    SpeechToTextJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - speech-to-text
          type: string
          description: '* `speech-to-text` - speech-to-text'
          x-spec-enum-id: 084f5955050e620a
        input:
          $ref: '#/components/schemas/SpeechToTextInput'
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
          - $ref: '#/components/schemas/SpeechToTextResult'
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
    SpeechToTextResult:
      properties:
        transcript:
          title: Transcript
          type: string
      required:
      - transcript
      title: SpeechToTextResult
      type: object
    SpeedTestUpload:
      type: object
      properties:
        receivedBytes:
          type: integer
      required:
      - receivedBytes
    SummarizerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - summarizer
          type: string
          description: '* `summarizer` - summarizer'
          x-spec-enum-id: e67346bfe1a4631b
        input:
          $ref: '#/components/schemas/SummarizerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    SummarizerInput:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        length:
          enum:
          - medium
          - short
          - long
          type: string
          description: |-
            * `medium` - medium
            * `short` - short
            * `long` - long
          x-spec-enum-id: dd07e4af172e9772
          default: medium
    SummarizerInputRequest:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        length:
          enum:
          - medium
          - short
          - long
          type: string
          description: |-
            * `medium` - medium
            * `short` - short
            * `long` - long
          x-spec-enum-id: dd07e4af172e9772
          default: medium
    SummarizerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - summarizer
          type: string
          description: '* `summarizer` - summarizer'
          x-spec-enum-id: e67346bfe1a4631b
        input:
          $ref: '#/components/schemas/SummarizerInput'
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
          - $ref: '#/components/schemas/SummarizerResult'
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
    SummarizerResult:
      properties:
        title:
          minLength: 1
          title: Title
          type: string
        summary:
          minLength: 1
          title: Summary
          type: string
        keyPoints:
          items:
            type: string
          minItems: 1
          title: Keypoints
          type: array
      required:
      - title
      - summary
      - keyPoints
      title: SummarizerResult
      type: object
    SyncNotesRequest:
      type: object
      properties:
        notes:
          type: array
          items:
            $ref: '#/components/schemas/NoteRequest'
          maxItems: 1000
        cursor:
          type:
          - string
          - 'null'
          minLength: 1
          pattern: ^[0-9a-f]{32}\.[0-9]{1,18}$
      required:
      - notes
    SyncedNotes:
      type: object
      properties:
        notes:
          type: array
          items:
            $ref: '#/components/schemas/Note'
        cursor:
          type: string
        hasMore:
          type: boolean
        remainingCount:
          type: integer
          description: The notes on the following pages.
        isReset:
          type: boolean
          description: The cursor is unknown, as after a restore. The device must
            push every note.
        rejected:
          type: array
          items:
            $ref: '#/components/schemas/RejectedNote'
      required:
      - cursor
      - hasMore
      - isReset
      - notes
      - rejected
      - remainingCount
    TaxCalculatorCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - tax-calculator
          type: string
          description: '* `tax-calculator` - tax-calculator'
          x-spec-enum-id: 1b0662fe0255cead
        input:
          $ref: '#/components/schemas/TaxCalculatorInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    TaxCalculatorInput:
      type: object
      properties:
        calculation:
          type: string
          maxLength: 4000
        question:
          type: string
          default: ''
          maxLength: 500
      required:
      - calculation
    TaxCalculatorInputRequest:
      type: object
      properties:
        calculation:
          type: string
          minLength: 1
          maxLength: 4000
        question:
          type: string
          default: ''
          maxLength: 500
      required:
      - calculation
    TaxCalculatorJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - tax-calculator
          type: string
          description: '* `tax-calculator` - tax-calculator'
          x-spec-enum-id: 1b0662fe0255cead
        input:
          $ref: '#/components/schemas/TaxCalculatorInput'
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
          - $ref: '#/components/schemas/TaxCalculatorResult'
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
    TaxCalculatorResult:
      properties:
        calculation:
          title: Calculation
          type: string
        explanation:
          title: Explanation
          type: string
      required:
      - calculation
      - explanation
      title: TaxCalculatorResult
      type: object
    TranslatorCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - translator
          type: string
          description: '* `translator` - translator'
          x-spec-enum-id: c270696563b34f36
        input:
          $ref: '#/components/schemas/TranslatorInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    TranslatorInput:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        sourceLanguage:
          type: string
          default: auto
          pattern: ^(auto|[a-z]{2,3}(-[A-Za-z]{2,4})?)$
        targetLanguage:
          type: string
          pattern: ^(auto|[a-z]{2,3}(-[A-Za-z]{2,4})?)$
      required:
      - targetLanguage
    TranslatorInputRequest:
      type: object
      properties:
        text:
          type: string
          default: ''
          maxLength: 200000
        sourceLanguage:
          type: string
          minLength: 1
          default: auto
          pattern: ^(auto|[a-z]{2,3}(-[A-Za-z]{2,4})?)$
        targetLanguage:
          type: string
          minLength: 1
          pattern: ^(auto|[a-z]{2,3}(-[A-Za-z]{2,4})?)$
      required:
      - targetLanguage
    TranslatorJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - translator
          type: string
          description: '* `translator` - translator'
          x-spec-enum-id: c270696563b34f36
        input:
          $ref: '#/components/schemas/TranslatorInput'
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
          - $ref: '#/components/schemas/TranslatorResult'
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
    TranslatorResult:
      properties:
        sourceLanguage:
          title: Sourcelanguage
          type: string
        sourceText:
          title: Sourcetext
          type: string
        targetLanguage:
          title: Targetlanguage
          type: string
        translation:
          title: Translation
          type: string
      required:
      - sourceLanguage
      - sourceText
      - targetLanguage
      - translation
      title: TranslatorResult
      type: object
    TravelPlannerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - travel-planner
          type: string
          description: '* `travel-planner` - travel-planner'
          x-spec-enum-id: 23579461f45a51d9
        input:
          $ref: '#/components/schemas/TravelPlannerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    TravelPlannerInput:
      type: object
      properties:
        destination:
          type: string
          maxLength: 200
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
          maximum: 10
          minimum: 1
        travelerCount:
          type: integer
          maximum: 12
          minimum: 1
          default: 1
        budget:
          enum:
          - moderate
          - low
          - high
          type: string
          description: |-
            * `moderate` - moderate
            * `low` - low
            * `high` - high
          x-spec-enum-id: 75907bd7dbb685fd
          default: moderate
        interests:
          type: string
          default: ''
          maxLength: 500
        currency:
          type: string
          default: USD
          pattern: ^[A-Z]{3}$
      required:
      - dayCount
      - destination
      - startDate
    TravelPlannerInputRequest:
      type: object
      properties:
        destination:
          type: string
          minLength: 1
          maxLength: 200
        startDate:
          type: string
          format: date
        dayCount:
          type: integer
          maximum: 10
          minimum: 1
        travelerCount:
          type: integer
          maximum: 12
          minimum: 1
          default: 1
        budget:
          enum:
          - moderate
          - low
          - high
          type: string
          description: |-
            * `moderate` - moderate
            * `low` - low
            * `high` - high
          x-spec-enum-id: 75907bd7dbb685fd
          default: moderate
        interests:
          type: string
          default: ''
          maxLength: 500
        currency:
          type: string
          minLength: 1
          default: USD
          pattern: ^[A-Z]{3}$
      required:
      - dayCount
      - destination
      - startDate
    TravelPlannerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - travel-planner
          type: string
          description: '* `travel-planner` - travel-planner'
          x-spec-enum-id: 23579461f45a51d9
        input:
          $ref: '#/components/schemas/TravelPlannerInput'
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
          - $ref: '#/components/schemas/TravelPlannerResult'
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
    TravelPlannerResult:
      properties:
        title:
          minLength: 1
          title: Title
          type: string
        days:
          items:
            $ref: '#/components/schemas/TripDay'
          title: Days
          type: array
        lodgingPerNight:
          maximum: 1000000000
          minimum: 0
          title: Lodgingpernight
          type: integer
        packingList:
          items:
            type: string
          title: Packinglist
          type: array
        startDate:
          title: Startdate
          type: string
        travelerCount:
          title: Travelercount
          type: integer
        currency:
          title: Currency
          type: string
        activitiesCost:
          title: Activitiescost
          type: integer
        lodgingCost:
          title: Lodgingcost
          type: integer
        packedIndexes:
          items:
            type: integer
          title: Packedindexes
          type: array
      required:
      - title
      - days
      - lodgingPerNight
      - packingList
      - startDate
      - travelerCount
      - currency
      - activitiesCost
      - lodgingCost
      - packedIndexes
      title: TravelPlannerResult
      type: object
    TripActivity:
      properties:
        time:
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          title: Time
          type: string
        title:
          minLength: 1
          title: Title
          type: string
        description:
          title: Description
          type: string
        costPerPerson:
          maximum: 1000000000
          minimum: 0
          title: Costperperson
          type: integer
      required:
      - time
      - title
      - description
      - costPerPerson
      title: TripActivity
      type: object
    TripDay:
      properties:
        title:
          title: Title
          type: string
        activities:
          items:
            $ref: '#/components/schemas/TripActivity'
          minItems: 1
          title: Activities
          type: array
      required:
      - title
      - activities
      title: TripDay
      type: object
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
          readOnly: true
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
        willRenew:
          type: boolean
        subscriptionStore:
          type: string
          description: '`apple`, `google`, or empty.'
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
          readOnly: true
        familyRenewsAt:
          type:
          - string
          - 'null'
          format: date-time
          description: The end of the family owner's paid period, while that plan
            is shared.
          readOnly: true
        hasFamilyInvite:
          type: boolean
          readOnly: true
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
      - familyRenewsAt
      - hasFamilyInvite
      - id
      - monthlyAiCredits
      - planId
      - renewsAt
      - subscriptionStore
      - trialEndsAt
      - willRenew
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
    VideoScene:
      properties:
        durationSec:
          minimum: 1
          title: Durationsec
          type: integer
        shot:
          title: Shot
          type: string
        voiceOver:
          title: Voiceover
          type: string
        startSec:
          title: Startsec
          type: integer
      required:
      - durationSec
      - shot
      - voiceOver
      - startSec
      title: VideoScene
      type: object
    VideoScriptWriterCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - video-script-writer
          type: string
          description: '* `video-script-writer` - video-script-writer'
          x-spec-enum-id: baa5642639a26ac0
        input:
          $ref: '#/components/schemas/VideoScriptWriterInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    VideoScriptWriterInput:
      type: object
      properties:
        topic:
          type: string
          maxLength: 2000
        format:
          enum:
          - short
          - tutorial
          - advert
          - story
          type: string
          description: |-
            * `short` - short
            * `tutorial` - tutorial
            * `advert` - advert
            * `story` - story
          x-spec-enum-id: b7d14194157b99d3
          default: short
        tone:
          enum:
          - energetic
          - calm
          - funny
          type: string
          description: |-
            * `energetic` - energetic
            * `calm` - calm
            * `funny` - funny
          x-spec-enum-id: 9fa2230c4107223f
          default: energetic
        durationSec:
          type: integer
          maximum: 300
          minimum: 15
          default: 60
      required:
      - topic
    VideoScriptWriterInputRequest:
      type: object
      properties:
        topic:
          type: string
          minLength: 1
          maxLength: 2000
        format:
          enum:
          - short
          - tutorial
          - advert
          - story
          type: string
          description: |-
            * `short` - short
            * `tutorial` - tutorial
            * `advert` - advert
            * `story` - story
          x-spec-enum-id: b7d14194157b99d3
          default: short
        tone:
          enum:
          - energetic
          - calm
          - funny
          type: string
          description: |-
            * `energetic` - energetic
            * `calm` - calm
            * `funny` - funny
          x-spec-enum-id: 9fa2230c4107223f
          default: energetic
        durationSec:
          type: integer
          maximum: 300
          minimum: 15
          default: 60
      required:
      - topic
    VideoScriptWriterJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - video-script-writer
          type: string
          description: '* `video-script-writer` - video-script-writer'
          x-spec-enum-id: baa5642639a26ac0
        input:
          $ref: '#/components/schemas/VideoScriptWriterInput'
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
          - $ref: '#/components/schemas/VideoScriptWriterResult'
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
    VideoScriptWriterResult:
      properties:
        title:
          title: Title
          type: string
        hook:
          title: Hook
          type: string
        scenes:
          items:
            $ref: '#/components/schemas/VideoScene'
          title: Scenes
          type: array
      required:
      - title
      - hook
      - scenes
      title: VideoScriptWriterResult
      type: object
    WorkoutDay:
      properties:
        focus:
          title: Focus
          type: string
        exercises:
          items:
            $ref: '#/components/schemas/Exercise'
          minItems: 1
          title: Exercises
          type: array
      required:
      - focus
      - exercises
      title: WorkoutDay
      type: object
    WorkoutPlannerCreateJobRequest:
      type: object
      description: The members of a job request that do not depend on the tool.
      properties:
        miniAppId:
          enum:
          - workout-planner
          type: string
          description: '* `workout-planner` - workout-planner'
          x-spec-enum-id: 270c91fb10b406df
        input:
          $ref: '#/components/schemas/WorkoutPlannerInputRequest'
        fileKey:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - input
      - miniAppId
    WorkoutPlannerInput:
      type: object
      properties:
        goal:
          enum:
          - strength
          - muscle
          - endurance
          - mobility
          type: string
          description: |-
            * `strength` - strength
            * `muscle` - muscle
            * `endurance` - endurance
            * `mobility` - mobility
          x-spec-enum-id: cc639e5ab9eb7496
          default: strength
        level:
          enum:
          - beginner
          - intermediate
          - advanced
          type: string
          description: |-
            * `beginner` - beginner
            * `intermediate` - intermediate
            * `advanced` - advanced
          x-spec-enum-id: e85f22278e8e9019
          default: beginner
        equipment:
          enum:
          - none
          - bands
          - dumbbells
          - gym
          type: string
          description: |-
            * `none` - none
            * `bands` - bands
            * `dumbbells` - dumbbells
            * `gym` - gym
          x-spec-enum-id: 2867d0aea308492b
          default: none
        daysPerWeek:
          type: integer
          maximum: 6
          minimum: 1
          default: 3
        sessionMinutes:
          type: integer
          maximum: 90
          minimum: 15
          default: 45
        limitations:
          type: string
          default: ''
          maxLength: 500
    WorkoutPlannerInputRequest:
      type: object
      properties:
        goal:
          enum:
          - strength
          - muscle
          - endurance
          - mobility
          type: string
          description: |-
            * `strength` - strength
            * `muscle` - muscle
            * `endurance` - endurance
            * `mobility` - mobility
          x-spec-enum-id: cc639e5ab9eb7496
          default: strength
        level:
          enum:
          - beginner
          - intermediate
          - advanced
          type: string
          description: |-
            * `beginner` - beginner
            * `intermediate` - intermediate
            * `advanced` - advanced
          x-spec-enum-id: e85f22278e8e9019
          default: beginner
        equipment:
          enum:
          - none
          - bands
          - dumbbells
          - gym
          type: string
          description: |-
            * `none` - none
            * `bands` - bands
            * `dumbbells` - dumbbells
            * `gym` - gym
          x-spec-enum-id: 2867d0aea308492b
          default: none
        daysPerWeek:
          type: integer
          maximum: 6
          minimum: 1
          default: 3
        sessionMinutes:
          type: integer
          maximum: 90
          minimum: 15
          default: 45
        limitations:
          type: string
          default: ''
          maxLength: 500
    WorkoutPlannerJob:
      type: object
      properties:
        id:
          type: string
          format: uuid
        miniAppId:
          enum:
          - workout-planner
          type: string
          description: '* `workout-planner` - workout-planner'
          x-spec-enum-id: 270c91fb10b406df
        input:
          $ref: '#/components/schemas/WorkoutPlannerInput'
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
          - $ref: '#/components/schemas/WorkoutPlannerResult'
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
    WorkoutPlannerResult:
      properties:
        title:
          minLength: 1
          title: Title
          type: string
        days:
          items:
            $ref: '#/components/schemas/WorkoutDay'
          title: Days
          type: array
        completedSetIds:
          items:
            type: string
          title: Completedsetids
          type: array
      required:
      - title
      - days
      - completedSetIds
      title: WorkoutPlannerResult
      type: object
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
