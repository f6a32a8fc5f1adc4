// Package geo provides great-circle geometry, the embedded town list, countries and time zones.
package geo

import "math"

// earthRadiusKm is the mean radius. The SQL function distance_km uses the same value.
const earthRadiusKm = 6371.0

const radiansPerDegree = math.Pi / 180

// Box is a range of latitudes and longitudes in degrees.
type Box struct {
	MinLat, MaxLat float64
	MinLng, MaxLng float64
}

// RoundCoordinate rounds degrees to 0.01, about 1 km, the precision at which positions are stored.
func RoundCoordinate(degrees float64) float64 {
	return math.Round(degrees*100) / 100
}

// DistanceKm returns the great-circle distance between two positions.
func DistanceKm(lat1, lng1, lat2, lng2 float64) float64 {
	latSine := math.Sin((lat2 - lat1) * radiansPerDegree / 2)
	lngSine := math.Sin((lng2 - lng1) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(lat1*radiansPerDegree)*math.Cos(lat2*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(haversine, 1)))
}

// NewBoundingBox returns a box that contains every position within radiusKm of lat and lng.
// A circle that contains a pole or crosses the 180° meridian gets the full longitude range, so
// MinLng <= MaxLng always holds. Callers filter the box's contents by exact distance.
func NewBoundingBox(lat, lng, radiusKm float64) Box {
	angle := radiusKm / earthRadiusKm
	latDelta := angle / radiansPerDegree
	box := Box{MinLat: max(lat-latDelta, -90), MaxLat: min(lat+latDelta, 90), MinLng: -180, MaxLng: 180}
	if math.Abs(lat)+latDelta >= 90 {
		return box
	}
	lngDelta := math.Asin(math.Sin(angle)/math.Cos(lat*radiansPerDegree)) / radiansPerDegree
	if math.Abs(lng)+lngDelta < 180 {
		box.MinLng, box.MaxLng = lng-lngDelta, lng+lngDelta
	}
	return box
}
