// Package ratelimit keeps one in-memory token bucket per key.
package ratelimit

import (
	"maps"
	"sync"
	"time"

	"golang.org/x/time/rate"

	"understudy/server/internal/apperror"
)

// Limiter allows each key a burst of requests, and refills that burst evenly over an interval.
type Limiter struct {
	name     string
	burst    int
	interval time.Duration
	now      func() time.Time

	mutex    sync.Mutex
	buckets  map[string]*rate.Limiter
	prunedAt time.Time
}

// New returns a limiter of burst requests per interval. Its refusals include name, a plural noun.
func New(name string, burst int, interval time.Duration, now func() time.Time) *Limiter {
	return &Limiter{name: name, burst: burst, interval: interval, now: now, buckets: map[string]*rate.Limiter{}}
}

// TakeToken counts one request for key, or returns a 429 error with the time until the next token.
func (l *Limiter) TakeToken(key string) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	now := l.now()
	l.pruneBuckets(now)

	tokenInterval := l.interval / time.Duration(l.burst)
	bucket, ok := l.buckets[key]
	if !ok {
		bucket = rate.NewLimiter(rate.Every(tokenInterval), l.burst)
		l.buckets[key] = bucket
	}
	if bucket.AllowN(now, 1) {
		return nil
	}
	retryAfter := time.Duration((1 - bucket.TokensAt(now)) * float64(tokenInterval))
	return apperror.NewRateLimited(l.name, retryAfter)
}

// pruneBuckets deletes full buckets, which are equivalent to absent ones, once per interval.
func (l *Limiter) pruneBuckets(now time.Time) {
	if now.Sub(l.prunedAt) < l.interval {
		return
	}
	l.prunedAt = now
	maps.DeleteFunc(l.buckets, func(_ string, bucket *rate.Limiter) bool {
		return bucket.TokensAt(now) >= float64(l.burst)
	})
}
