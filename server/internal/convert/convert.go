// Package convert holds the generic conversions between database rows and API types.
package convert

// ValueOr returns *pointer, or fallback if pointer is nil.
func ValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

// ValueOrZero returns *pointer, or the zero value if pointer is nil.
func ValueOrZero[T any](pointer *T) T {
	var zero T
	return ValueOr(pointer, zero)
}

// Slice applies mapItem to each item. The result is never nil, so it encodes as an empty array.
func Slice[From, To any](items []From, mapItem func(From) To) []To {
	result := make([]To, len(items))
	for index, item := range items {
		result[index] = mapItem(item)
	}
	return result
}

// Strings converts between slices of string types, such as []string and []api.ActKind.
func Strings[To, From ~string](items []From) []To {
	return Slice(items, func(item From) To { return To(item) })
}

// StringPointer converts between pointers to string types, such as *string and *api.Skill.
func StringPointer[To, From ~string](pointer *From) *To {
	if pointer == nil {
		return nil
	}
	return new(To(*pointer))
}
