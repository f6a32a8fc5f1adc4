package: apiclient
output: dev/apiclient/client.gen.go
generate:
  client: true
additional-imports:
  - package: understudy/server/internal/api
    alias: .
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  response-type-suffix: HTTPResponse
  skip-response-body-getters: true
