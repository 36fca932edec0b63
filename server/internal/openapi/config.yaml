package: openapi
output: openapi.gen.go
generate:
  echo-server: true
  strict-server: true
  models: true
  embedded-spec: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # The WebSocket messages are referenced by no operation.
  skip-prune: true
