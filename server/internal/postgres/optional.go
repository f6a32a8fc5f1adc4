package postgres

// MapOptional converts the result of a single-row query to a pointer that is nil if no row matched.
func MapOptional[Row any](row Row, err error) (*Row, error) {
	if IsNoRows(err) {
		return nil, nil
	}
	if err != nil {
		return nil, err
	}
	return &row, nil
}
