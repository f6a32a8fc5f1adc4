package fakes

import (
	"sync/atomic"
	"time"
)

// Clock adds an adjustable offset to a base clock.
type Clock struct {
	getBaseTime       func() time.Time
	offsetNanoseconds atomic.Int64
}

// NewRunningClock returns a clock that follows the system clock.
func NewRunningClock() *Clock {
	return &Clock{getBaseTime: time.Now}
}

// NewFixedClock returns a clock that stays at startTime until it is advanced.
func NewFixedClock(startTime time.Time) *Clock {
	return &Clock{getBaseTime: func() time.Time { return startTime }}
}

// Now returns the base time plus the offset.
func (c *Clock) Now() time.Time {
	return c.getBaseTime().Add(time.Duration(c.offsetNanoseconds.Load()))
}

// Advance adds duration, which may be negative, to the offset.
func (c *Clock) Advance(duration time.Duration) {
	c.offsetNanoseconds.Add(int64(duration))
}
