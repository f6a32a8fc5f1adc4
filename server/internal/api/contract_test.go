package api_test

import (
	"fmt"
	"reflect"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/api"
)

func TestContractIsValidOpenAPI(t *testing.T) {
	contract, err := api.GetSpec()

	require.NoError(t, err)
	require.NoError(t, contract.Validate(t.Context()))
}

// The contract states each bound twice: as a schema keyword for clients and as a tag for the server.
func TestValidatorTagsAgreeWithSchemaBounds(t *testing.T) {
	contract, err := api.GetSpec()
	require.NoError(t, err)

	for _, pathItem := range contract.Paths.Map() {
		for _, operation := range pathItem.Operations() {
			method, ok := reflect.TypeFor[api.StrictServerInterface]().MethodByName(operation.OperationID)
			require.True(t, ok, "no method for operation %s", operation.OperationID)
			requestType := method.Type.In(1)
			if params, ok := requestType.FieldByName("Params"); ok {
				assertTagsAgree(t, params.Type, collectQuerySchemas(operation))
			}
			if body, ok := requestType.FieldByName("Body"); ok {
				if content := operation.RequestBody.Value.Content["application/json"]; content != nil {
					assertTagsAgree(t, body.Type, content.Schema.Value.Properties)
				}
			}
		}
	}
	assertTagsAgree(t, reflect.TypeFor[api.MessageSendFrame](), openapi3.Schemas{
		"text": contract.Components.Schemas["MessageSendFrame"].Value.Properties["text"],
	})
}

func collectQuerySchemas(operation *openapi3.Operation) openapi3.Schemas {
	schemas := openapi3.Schemas{}
	for _, parameter := range operation.Parameters {
		if parameter.Value.In == openapi3.ParameterInQuery {
			schemas[parameter.Value.Name] = parameter.Value.Schema
		}
	}
	return schemas
}

func assertTagsAgree(t *testing.T, structType reflect.Type, schemas openapi3.Schemas) {
	t.Helper()
	if structType.Kind() == reflect.Pointer {
		structType = structType.Elem()
	}
	fieldByName := map[string]reflect.StructField{}
	for field := range structType.Fields() {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		fieldByName[name] = field
	}
	for name, schema := range schemas {
		field := fieldByName[name]
		assert.ElementsMatch(t, listSchemaRules(schema.Value), listTagRules(field), "%s.%s", structType.Name(), name)
		if len(schema.Value.Properties) > 0 {
			assertTagsAgree(t, field.Type, schema.Value.Properties)
		}
	}
}

// listTagRules returns the rules of field that have a counterpart among the schema keywords.
func listTagRules(field reflect.StructField) []string {
	rules := strings.Split(strings.ReplaceAll(field.Tag.Get("validate"), "notblank", "min=1"), ",")
	return slices.DeleteFunc(rules, func(rule string) bool {
		return rule == "" || rule == "omitnil" || rule == "required" || rule == "dive" ||
			strings.HasPrefix(rule, "oneof=")
	})
}

func listSchemaRules(schema *openapi3.Schema) (rules []string) {
	if minLength := schema.MinLength + schema.MinItems; minLength > 0 {
		rules = append(rules, fmt.Sprint("min=", minLength))
	}
	for _, maxLength := range []*uint64{schema.MaxLength, schema.MaxItems} {
		if maxLength != nil {
			rules = append(rules, fmt.Sprint("max=", *maxLength))
		}
	}
	for prefix, bound := range map[string]*float64{"min=": schema.Min, "max=": schema.Max} {
		if bound != nil {
			rules = append(rules, prefix+strconv.FormatFloat(*bound, 'f', -1, 64))
		}
	}
	for rule, applies := range map[string]bool{
		"enum":      len(schema.Enum) > 0,
		"unique":    schema.UniqueItems,
		"localtime": schema.Pattern != "",
	} {
		if applies {
			rules = append(rules, rule)
		}
	}
	for _, base := range schema.AllOf {
		rules = append(rules, listSchemaRules(base.Value)...)
	}
	if schema.Items != nil {
		rules = append(rules, listSchemaRules(schema.Items.Value)...)
	}
	return rules
}
