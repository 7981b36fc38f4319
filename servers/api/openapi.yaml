openapi: 3.0.3
info:
  title: Foodtruck Finder API
  version: 1.0.0
paths:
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
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
