package servertest

import (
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
	allTables := s.QueryStrings("SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' ORDER BY 1")
	for _, table := range allTables {
		tables = append(
			tables,
			s.QueryStrings(
				"SELECT $1::text FROM "+table+" t WHERE strpos(to_jsonb(t)::text, $2) > 0 LIMIT 1",
				table,
				text,
			)...)
	}
	return tables
}
