package geo

import (
	"cmp"
	"maps"
	"slices"
	"strings"
	"sync"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// A match's score is the union of these bits. Population orders equal scores.
const (
	scoreCountry = 1 << iota
	scoreArea
	scoreExactName
)

type searchEntry struct {
	key  string
	town *Town
}

// letterReplacer transliterates the letters that Unicode does not decompose into a base and an accent.
var letterReplacer = strings.NewReplacer(
	"ß", "ss", "æ", "ae", "œ", "oe", "þ", "th", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "ħ", "h", "ı", "i", "ə", "e",
)

// loadSearchIndex returns one entry per name, ASCII name and alias, ordered by key.
var loadSearchIndex = sync.OnceValue(func() []searchEntry {
	var entries []searchEntry
	for _, town := range loadTowns() {
		for _, name := range append(strings.Split(town.aliases, "|"), town.Name, town.asciiName) {
			if name != "" {
				entries = append(entries, searchEntry{key: normalizeName(name), town: town})
			}
		}
	}
	slices.SortFunc(entries, func(a, b searchEntry) int { return strings.Compare(a.key, b.key) })
	return entries
})

// SearchTowns returns up to limit towns with a name or alias that starts with query. Exact matches
// rank first, then towns in country, then larger towns. Text after a comma, as in
// "Newport, Isle of Wight", ranks the towns of that county or region above those of country.
func SearchTowns(query, country string, limit int) []Town {
	name, area, _ := strings.Cut(query, ",")
	scores := scoreTowns(normalizeName(name), normalizeName(area), strings.TrimSpace(country))
	matches := slices.SortedFunc(maps.Keys(scores), func(a, b *Town) int {
		return cmp.Or(scores[b]-scores[a], b.population-a.population, a.ID-b.ID)
	})

	towns := make([]Town, min(limit, len(matches)))
	for index := range towns {
		towns[index] = *matches[index]
	}
	return towns
}

func scoreTowns(prefix, area, country string) map[*Town]int {
	if prefix == "" {
		return nil
	}
	entries := loadSearchIndex()
	startIndex, _ := slices.BinarySearchFunc(entries, prefix, func(entry searchEntry, prefix string) int {
		return strings.Compare(entry.key, prefix)
	})

	scores := map[*Town]int{}
	for _, entry := range entries[startIndex:] {
		if !strings.HasPrefix(entry.key, prefix) {
			break
		}
		town, score := entry.town, 0
		if entry.key == prefix {
			score |= scoreExactName
		}
		if area != "" && strings.Contains(normalizeName(town.County+" "+town.Region), area) {
			score |= scoreArea
		}
		if strings.EqualFold(town.Country, country) {
			score |= scoreCountry
		}
		scores[town] |= score
	}
	return scores
}

// normalizeName removes case, accents, punctuation and spaces, and expands "St" to "Saint". A final
// "st" with nothing after it stays, since it may be the start of "Stockport".
func normalizeName(name string) string {
	decomposed := letterReplacer.Replace(strings.ToLower(norm.NFKD.String(name)))
	words := strings.Map(func(character rune) rune {
		switch {
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return character
		case unicode.IsMark(character):
			return -1
		default:
			return ' '
		}
	}, decomposed)
	return strings.ReplaceAll(strings.ReplaceAll(" "+words, " st ", " saint "), " ", "")
}
