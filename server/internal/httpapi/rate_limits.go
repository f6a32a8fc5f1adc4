package httpapi

import (
	"fmt"
	"net"
	"net/http"
	"net/netip"
	"slices"
	"time"

	"github.com/realclientip/realclientip-go"

	"understudy/server/internal/config"
	"understudy/server/internal/ratelimit"
)

// An IPv6 subscriber controls at least a /64 network, so its addresses share one limit.
const ipv6SubscriberBits = 64

// newRateLimits returns the rate limit of each limited route. Routes that share a check share its tokens.
func newRateLimits(cfg config.Config, now func() time.Time) (map[string]requestCheck, error) {
	getAddressKey, err := newAddressKeyFunc(cfg.TrustedProxies)
	if err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	getUserKey := func(r *http.Request) string { return getUserID(r.Context()).String() }
	newCheck := func(name string, burst int, interval time.Duration, getKey func(*http.Request) string) requestCheck {
		limiter := ratelimit.New(name, burst, interval, now)
		return func(r *http.Request) error { return limiter.TakeToken(getKey(r)) }
	}

	checkSignIns := newCheck("sign-ins", cfg.RateLimits.SignInsPerMinute, time.Minute, getAddressKey)
	checkCodes := newCheck("codes", cfg.RateLimits.CodesPerHour, time.Hour, getAddressKey)
	checkUploads := newCheck("uploads", cfg.RateLimits.UploadsPerHour, time.Hour, getUserKey)
	checkReports := newCheck("reports", cfg.RateLimits.ReportsPerHour, time.Hour, getUserKey)
	return map[string]requestCheck{
		"POST /auth/signup":                 checkSignIns,
		"POST /auth/login":                  checkSignIns,
		"POST /auth/code/verify":            checkSignIns,
		"POST /auth/password-reset/confirm": checkSignIns,
		"PUT /me/phone":                     checkSignIns,
		"POST /auth/code/request":           checkCodes,
		"POST /auth/password-reset/request": checkCodes,
		"PUT /photos/{id}":                  checkUploads,
		"POST /reports":                     checkReports,
	}, nil
}

// newAddressKeyFunc returns a function that identifies a request's client by network address.
// It reads X-Forwarded-For only from trustedProxies, and only the entries that they appended.
func newAddressKeyFunc(trustedProxies []string) (func(*http.Request) string, error) {
	networks, err := realclientip.AddressesAndRangesToIPNets(trustedProxies...)
	if err != nil {
		return nil, err
	}
	forwardedFor, err := realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", networks)
	if err != nil {
		return nil, err
	}
	direct := realclientip.RemoteAddrStrategy{}
	proxied := realclientip.NewChainStrategy(forwardedFor, direct)

	return func(r *http.Request) string {
		clientIP := direct.ClientIP(r.Header, r.RemoteAddr)
		peer := net.ParseIP(clientIP)
		if slices.ContainsFunc(networks, func(network net.IPNet) bool { return network.Contains(peer) }) {
			clientIP = proxied.ClientIP(r.Header, r.RemoteAddr)
		}
		if address, err := netip.ParseAddr(clientIP); err == nil && address.Is6() {
			return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
		}
		return clientIP
	}, nil
}
