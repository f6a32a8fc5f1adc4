package postgres

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"understudy/server/internal/api"
	"understudy/server/internal/apperror"
)

const defaultPageSize = 20

var errInvalidCursor = apperror.NewFieldError(
	"cursor",
	api.FieldErrorCodeInvalid,
	"must be the nextCursor of a previous page",
)

// TimeKey is the sort key of a list ordered by a timestamp and then by id.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// Start keys that precede every row in descending and in ascending order.
var (
	NewestFirst = TimeKey{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}
	OldestFirst = TimeKey{}
)

// Page selects up to Size rows that follow the sort key After.
type Page[Key any] struct {
	After Key
	Size  int32
}

// ParsePage decodes the cursor and limit query parameters. Without a cursor the page follows
// startKey, so that one indexed comparison serves the first page and every later one.
func ParsePage[Key any](cursor *string, limit *int32, startKey Key) (Page[Key], error) {
	page := Page[Key]{After: startKey, Size: defaultPageSize}
	if limit != nil {
		page.Size = *limit
	}
	if cursor == nil || *cursor == "" {
		return page, nil
	}
	keyJSON, err := base64.RawURLEncoding.DecodeString(*cursor)
	if err != nil || json.Unmarshal(keyJSON, &page.After) != nil {
		return Page[Key]{}, errInvalidCursor
	}
	return page, nil
}

// RowLimit is the query's LIMIT. The extra row tells TrimPage that another page exists.
func (p Page[Key]) RowLimit() int32 {
	return p.Size + 1
}

// TrimPage returns the rows of page and the cursor of the next page, which is nil on the last.
func TrimPage[Key, Row any](page Page[Key], rows []Row, getKey func(Row) Key) ([]Row, *string) {
	if len(rows) <= int(page.Size) {
		return rows, nil
	}
	key := getKey(rows[page.Size-1])
	keyJSON, err := json.Marshal(key)
	if err != nil {
		panic(fmt.Sprintf("sort key of type %T is not JSON-encodable: %v", key, err))
	}
	return rows[:page.Size], new(base64.RawURLEncoding.EncodeToString(keyJSON))
}
