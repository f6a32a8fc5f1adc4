package accounts

import (
	"context"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/convert"
)

var wordBoundaryPattern = regexp.MustCompile(`_[a-z]`)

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
		key = wordBoundaryPattern.ReplaceAllStringFunc(key, func(match string) string {
			return strings.ToUpper(match[1:])
		})
		renamed[key] = renameNestedKeys(value)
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
