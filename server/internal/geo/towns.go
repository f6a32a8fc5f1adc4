package geo

import (
	"bytes"
	"cmp"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strconv"
	"strings"
	"sync"
)

//go:embed data/towns.tsv.gz
var compressedTowns []byte

// Town is one row of the town list.
type Town struct {
	ID       int
	Name     string
	County   string
	Region   string
	Country  string
	Lat      float64
	Lng      float64
	TimeZone string

	asciiName  string
	aliases    string
	population int
}

// loadTowns returns every town, ordered by latitude. The list is embedded, so a parse error is a
// build defect and panics.
var loadTowns = sync.OnceValue(func() []*Town {
	towns, err := parseTowns(compressedTowns)
	if err != nil {
		panic(fmt.Errorf("parse town list: %w", err))
	}
	slices.SortFunc(towns, func(a, b *Town) int { return cmp.Compare(a.Lat, b.Lat) })
	return towns
})

// FindNearestTown returns the town of a position. A town's own coordinates return that town, and its
// rounded coordinates return the largest town that shares them, so that a stored position in Berlin
// does not resolve to a district. Any other position returns the nearest town.
func FindNearestTown(lat, lng float64) Town {
	nearest := findTownByDistance(lat, lng)
	if nearest.Lat == lat && nearest.Lng == lng {
		return *nearest
	}
	var largest *Town
	for _, town := range loadTowns()[findLatIndex(lat-0.01):findLatIndex(lat+0.01)] {
		isRoundedPosition := RoundCoordinate(town.Lat) == lat && RoundCoordinate(town.Lng) == lng
		if isRoundedPosition && (largest == nil || town.population > largest.population) {
			largest = town
		}
	}
	return *cmp.Or(largest, nearest)
}

// findLatIndex returns the index of the first town at or north of lat.
func findLatIndex(lat float64) int {
	index, _ := slices.BinarySearchFunc(loadTowns(), lat, func(town *Town, lat float64) int {
		return cmp.Compare(town.Lat, lat)
	})
	return index
}

// findTownByDistance scans outwards from lat. The largest town wins a tie.
func findTownByDistance(lat, lng float64) *Town {
	towns, startIndex := loadTowns(), findLatIndex(lat)
	nearest, nearestKm := towns[0], math.Inf(1)
	// compareTown returns false once the latitude difference alone exceeds nearestKm.
	compareTown := func(index int) bool {
		if index < 0 || index >= len(towns) {
			return false
		}
		town := towns[index]
		if math.Abs(town.Lat-lat)*radiansPerDegree*earthRadiusKm > nearestKm {
			return false
		}
		distanceKm := DistanceKm(lat, lng, town.Lat, town.Lng)
		if distanceKm < nearestKm || (distanceKm == nearestKm && town.population > nearest.population) {
			nearest, nearestKm = town, distanceKm
		}
		return true
	}
	for offset := 0; ; offset++ {
		hasNorth, hasSouth := compareTown(startIndex+offset), compareTown(startIndex-offset-1)
		if !hasNorth && !hasSouth {
			return nearest
		}
	}
}

func parseTowns(compressed []byte) ([]*Town, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, fmt.Errorf("read gzip header: %w", err)
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("decompress: %w", err)
	}
	rows := strings.Split(strings.TrimSuffix(string(content), "\n"), "\n")[1:]
	towns := make([]*Town, len(rows))
	for index, row := range rows {
		if towns[index], err = parseTown(row); err != nil {
			return nil, fmt.Errorf("row %d: %w", index+1, err)
		}
	}
	return towns, nil
}

// parseTown reads the columns that data/README.md lists.
func parseTown(row string) (*Town, error) {
	const columnCount = 11
	fields := strings.Split(row, "\t")
	if len(fields) != columnCount {
		return nil, fmt.Errorf("got %d columns, expected %d", len(fields), columnCount)
	}
	id, idErr := strconv.Atoi(fields[0])
	lat, latErr := strconv.ParseFloat(fields[6], 64)
	lng, lngErr := strconv.ParseFloat(fields[7], 64)
	population, populationErr := strconv.Atoi(fields[8])
	return &Town{
		ID:         id,
		Name:       fields[1],
		asciiName:  fields[2],
		Country:    fields[3],
		Region:     fields[4],
		County:     fields[5],
		Lat:        lat,
		Lng:        lng,
		population: population,
		TimeZone:   fields[9],
		aliases:    fields[10],
	}, errors.Join(idErr, latErr, lngErr, populationErr)
}
