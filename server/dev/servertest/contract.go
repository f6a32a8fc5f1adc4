package servertest

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"understudy/server/internal/api"
)

// LoadOperations returns the operations of the contract by route pattern, such as "GET /jobs/{id}".
var LoadOperations = sync.OnceValue(func() map[string]*openapi3.Operation {
	contract, err := api.GetSpec()
	if err != nil {
		panic(fmt.Errorf("load embedded contract: %w", err))
	}
	operations := map[string]*openapi3.Operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[method+" "+path] = operation
		}
	}
	return operations
})

var loadPatternMatcher = sync.OnceValue(func() *http.ServeMux {
	mux := http.NewServeMux()
	for pattern := range LoadOperations() {
		mux.Handle(pattern, http.NotFoundHandler())
	}
	return mux
})

// checkContract verifies that the request's operation declares the status and JSON body of response.
func checkContract(request *http.Request, response *Response) error {
	_, pattern := loadPatternMatcher().Handler(request)
	operation, ok := LoadOperations()[pattern]
	if !ok {
		return nil
	}
	declared := operation.Responses.Status(response.StatusCode)
	if declared == nil && response.StatusCode >= http.StatusBadRequest {
		declared = operation.Responses.Default()
	}
	if declared == nil {
		return fmt.Errorf("%s does not declare status %d", pattern, response.StatusCode)
	}
	content := declared.Value.Content["application/json"]
	if content == nil {
		return nil
	}
	if contentType := response.Header.Get("Content-Type"); !strings.HasPrefix(contentType, "application/json") {
		return fmt.Errorf("%s responded with Content-Type %q", pattern, contentType)
	}
	var body any
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return fmt.Errorf("decode response of %s: %w", pattern, err)
	}
	return content.Schema.Value.VisitJSON(body, openapi3.DisableSchemaErrorDetails())
}
