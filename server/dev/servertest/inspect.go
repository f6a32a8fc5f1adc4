package servertest

import (
	"regexp"
	"strings"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// CountRows returns the number of rows in table, for state that no operation exposes.
func (s *Server) CountRows(table string) int {
	s.T.Helper()
	var rowCount int
	require.NoError(s.T, s.Database.Pool.QueryRow(s.T.Context(), "SELECT count(*) FROM "+table).Scan(&rowCount))
	return rowCount
}

// QueryStrings returns the single text column of query.
func (s *Server) QueryStrings(query string, args ...any) []string {
	s.T.Helper()
	rows, _ := s.Database.Pool.Query(s.T.Context(), query, args...) // CollectRows returns the error.
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(s.T, err)
	return values
}

// FindTablesContaining searches the JSON form of every row of every table for text.
func (s *Server) FindTablesContaining(text string) (tables []string) {
	s.T.Helper()
	for _, table := range s.QueryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1") {
		tables = append(tables, s.QueryStrings("SELECT $1::text FROM "+table+" t WHERE strpos(to_jsonb(t)::text, $2) > 0 LIMIT 1", table, text)...)
	}
	return tables
}

// LogBuffer is an io.Writer that a test may read while the server writes.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func (b *LogBuffer) Write(data []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(data)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}

// WaitForMatch waits until the log matches pattern, and returns the first capture group.
func (b *LogBuffer) WaitForMatch(t TB, pattern string) string {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	require.Eventually(t, func() bool { return expression.MatchString(b.String()) }, 30*time.Second, 5*time.Millisecond, "log:\n%s", b)
	return expression.FindStringSubmatch(b.String())[1]
}
