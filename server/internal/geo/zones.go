package geo

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // Hosts without a zone database still resolve every zone.
)

var zoneCache sync.Map

// MustLoadZone returns the cached IANA zone of that name. Zone names come from the town list and
// never from a request, so an unknown name is a defect and panics.
func MustLoadZone(name string) *time.Location {
	cached, _ := zoneCache.Load(name)
	if zone, ok := cached.(*time.Location); ok {
		return zone
	}
	zone, err := time.LoadLocation(name)
	if err != nil {
		panic(fmt.Errorf("load time zone %q: %w", name, err))
	}
	zoneCache.Store(name, zone)
	return zone
}

// GetLocalDate returns the calendar date of instant in the named zone, as midnight UTC, which is
// how pgx and the API represent a date.
func GetLocalDate(instant time.Time, zoneName string) time.Time {
	year, month, day := instant.In(MustLoadZone(zoneName)).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// ResolveLocalTime returns the instant at which clocks in the named zone show wallClock's UTC
// fields. A time that a clock change skips moves forward by the gap, and a repeated time takes the
// earlier instant. time.Date guarantees neither.
func ResolveLocalTime(wallClock time.Time, zoneName string) time.Time {
	zone := MustLoadZone(zoneName)
	getOffset := func(instant time.Time) time.Duration {
		_, seconds := instant.In(zone).Zone()
		return time.Duration(seconds) * time.Second
	}
	isValidOffset := func(offset time.Duration) bool { return getOffset(wallClock.Add(-offset)) == offset }

	// Both special cases use the offset from before the change.
	offsetBefore, offsetAfter := getOffset(wallClock.Add(-24*time.Hour)), getOffset(wallClock.Add(24*time.Hour))
	if !isValidOffset(offsetBefore) && isValidOffset(offsetAfter) {
		return wallClock.Add(-offsetAfter).UTC()
	}
	return wallClock.Add(-offsetBefore).UTC()
}
