TOOL := go tool -modfile=tools/go.mod

.PHONY: build generate generate-api generate-db format lint test

build:
	go build -o bin/ ./cmd/...

generate: generate-api generate-db

generate-api:
	$(TOOL) oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
	$(TOOL) oapi-codegen -config dev/apiclient/oapi-codegen.yaml openapi.yaml

generate-db:
	rm -f internal/db/*.sql.go
	$(TOOL) sqlc generate

format:
	$(TOOL) golangci-lint fmt

lint:
	$(TOOL) golangci-lint run

# The race detector multiplies the CPU time, so it covers only sockets and concurrent commands.
test:
	go test ./...
	go test -race -skip Random ./dev/faulttest ./internal/chat ./internal/realtime
