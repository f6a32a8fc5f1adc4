package servertest

import (
	"fmt"
	"net/http"
)

// ListAllPages follows nextCursor through the list at path and returns every item in order.
func ListAllPages[Item any](user *User, path string, pageSize int) []Item {
	type page struct {
		Items      []Item `json:"items"`
		NextCursor string `json:"nextCursor"`
	}
	var items []Item
	var current page
	for {
		pagePath := fmt.Sprintf("%s?limit=%d&cursor=%s", path, pageSize, current.NextCursor)
		current = Decode[page](user.Request(http.MethodGet, pagePath, nil))
		items = append(items, current.Items...)
		if current.NextCursor == "" {
			return items
		}
	}
}
