// Package faulttest checks that statuses and money stay consistent under concurrent requests,
// races and random sequences of commands and faults.
package faulttest
