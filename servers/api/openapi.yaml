openapi: 3.0.3
info:
  title: Foodtruck Finder API
  version: 1.0.0
paths:
  /geocode:
    get:
      operationId: geocode
      description: |-
        Returns up to 10 towns, streets and addresses, the best match first.

        Case, accents, postcodes and unrecognised trailing words are ignored. An unknown house
        number gives its street, and an unknown street its town: see `matchType`.
        Towns: GeoNames, CC BY 4.0. Streets: © OpenStreetMap contributors, ODbL.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: 'With lng: ranks nearby results higher.'
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        description: A town, street or address, or its start.
        required: true
      - in: query
        name: townsOnly
        schema:
          type: boolean
          default: false
      tags:
      - geocode
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GeocodeResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode/nearest:
    post:
      operationId: findNearestPlace
      description: |-
        Returns the nearest address within 100 m, else the town, else null.

        It stores nothing; POST keeps the exact position out of URLs.
      tags:
      - geocode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NearestPlaceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NearestPlaceResult'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      description: Answers 200 when the database answers, else 503.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /reports:
    post:
      operationId: createReport
      description: |-
        Reports a public truck, post or event to the staff, anonymously.

        Answers 404 when the target is not public, and 429 after 20 reports an hour per client.
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
        5XX:
          description: Failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    ErrorDetails:
      type: object
      properties:
        conflictingDates:
          type: array
          items:
            type: string
            format: date
        retryAfterSeconds:
          type: integer
    ErrorResponse:
      type: object
      properties:
        code:
          type: string
          description: Stable; clients translate it.
        message:
          type: string
          description: For developers.
        details:
          $ref: '#/components/schemas/ErrorDetails'
        fields:
          type: array
          items:
            $ref: '#/components/schemas/FieldError'
      required:
      - code
      - fields
      - message
    FieldError:
      type: object
      properties:
        field:
          type: string
          description: The path of the input, such as openingHours.0.date. Empty for
            the whole body.
        code:
          type: string
        message:
          type: string
      required:
      - code
      - field
      - message
    GeocodeResult:
      type: object
      properties:
        name:
          type: string
          description: 'The whole label: "Graz" or "Hauptplatz 1, Graz".'
        region:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        countryCode:
          type: string
        placeId:
          type: string
        matchType:
          $ref: '#/components/schemas/MatchType'
      required:
      - countryCode
      - lat
      - lng
      - matchType
      - name
      - placeId
      - region
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    MatchType:
      enum:
      - address
      - street
      - town
      type: string
    NearestPlaceRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
    NearestPlaceResult:
      type: object
      properties:
        result:
          allOf:
          - $ref: '#/components/schemas/GeocodeResult'
          nullable: true
      required:
      - result
    ReportReason:
      enum:
      - incorrect
      - spam
      - offensive
      - illegal
      - other
      type: string
    ReportRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client; a repeat stores nothing new.
        targetType:
          $ref: '#/components/schemas/ReportTargetType'
        targetId:
          type: string
          format: uuid
        reason:
          $ref: '#/components/schemas/ReportReason'
        comment:
          type: string
          default: ''
          maxLength: 1000
      required:
      - id
      - reason
      - targetId
      - targetType
    ReportTargetType:
      enum:
      - truck
      - news
      - event
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
