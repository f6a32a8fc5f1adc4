package accounts

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

// ExportData returns the stored records of userID, keyed by kind.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (api.DataExport, error) {
	exportJSON, err := s.database.ExportUserData(ctx, userID)
	if err != nil {
		return nil, fmt.Errorf("export data of user %s: %w", userID, err)
	}
	var records map[string]any
	if err := json.Unmarshal(exportJSON, &records); err != nil {
		return nil, fmt.Errorf("decode export of user %s: %w", userID, err)
	}
	return renameKeys(records), nil
}

// renameKeys converts table and column names to the camel case of the API, at every depth.
func renameKeys(object map[string]any) map[string]any {
	renamed := make(map[string]any, len(object))
	for key, value := range object {
		renamed[toCamelCase(key)] = renameNestedKeys(value)
	}
	return renamed
}

func renameNestedKeys(value any) any {
	switch value := value.(type) {
	case map[string]any:
		return renameKeys(value)
	case []any:
		return convert.Slice(value, renameNestedKeys)
	default:
		return value
	}
}

// toCamelCase converts a name in snake case, which has no empty word.
func toCamelCase(name string) string {
	words := strings.Split(name, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
