package postgres_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/apperror"
	"understudy/server/internal/postgres"
)

func encodeCursor(key postgres.TimeKey) *string {
	_, cursor := postgres.TrimPage(postgres.Page[postgres.TimeKey]{Size: 1}, []int{1, 2}, func(int) postgres.TimeKey {
		return key
	})
	return cursor
}

func TestNextPageFollowsLastReturnedRow(t *testing.T) {
	rows, cursor := postgres.TrimPage(postgres.Page[int]{Size: 2}, []int{10, 20, 30}, func(row int) int { return row })

	nextPage, err := postgres.ParsePage(cursor, nil, 0)

	require.NoError(t, err)
	require.Equal(t, []int{10, 20}, rows)
	require.Equal(t, 20, nextPage.After)
}

func TestExactlyFullLastPageHasNoCursor(t *testing.T) {
	_, cursor := postgres.TrimPage(postgres.Page[int]{Size: 2}, []int{10, 20}, func(row int) int { return row })

	require.Nil(t, cursor)
}

// Any cursor is either refused as invalid input or has a key that survives a round trip.
func FuzzParsePage(f *testing.F) {
	f.Add(*encodeCursor(postgres.TimeKey{
		Time: time.Date(2027, time.June, 1, 12, 0, 0, 123456000, time.UTC),
		ID:   uuid.Max,
	}))
	f.Add("bnVsbA") // null
	f.Add("page 2")
	f.Fuzz(func(t *testing.T, cursor string) {
		page, err := postgres.ParsePage(&cursor, nil, postgres.NewestFirst)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		decodedPage, err := postgres.ParsePage(encodeCursor(page.After), nil, postgres.NewestFirst)
		require.NoError(t, err)
		require.True(t, page.After.Time.Equal(decodedPage.After.Time))
		require.Equal(t, page.After.ID, decodedPage.After.ID)
	})
}
