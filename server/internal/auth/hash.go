package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/base64"
	"errors"
	"fmt"
	"runtime"
	"strings"

	"golang.org/x/crypto/argon2"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"
)

const (
	argonMemoryKiB = 19 * 1024
	argonPasses    = 2
	argonThreads   = 1
	saltBytes      = 16
	keyBytes       = 32
	tokenBytes     = 32
)

var (
	hashPrefix = fmt.Sprintf(
		"$argon2id$v=%d$m=%d,t=%d,p=%d$",
		argon2.Version,
		argonMemoryKiB,
		argonPasses,
		argonThreads,
	)

	// hashSlots bounds the memory of concurrent argon2id computations.
	hashSlots = semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))
)

// HashSecret returns the salted argon2id hash of a password or code in PHC string format.
func HashSecret(ctx context.Context, secret string) (string, error) {
	return computeHash(ctx, secret, generateRandomBytes(saltBytes))
}

// verifySecret reports whether hash was computed from secret. A nil hash matches nothing and takes
// equally long, so that the response time does not reveal whether an account exists.
func verifySecret(ctx context.Context, secret string, hash *string) (bool, error) {
	if hash == nil {
		_, err := HashSecret(ctx, secret)
		return false, err
	}
	encodedSalt, _, _ := strings.Cut(strings.TrimPrefix(*hash, hashPrefix), "$")
	salt, err := base64.RawStdEncoding.DecodeString(encodedSalt)
	if err != nil || len(salt) != saltBytes {
		return false, errors.New("stored hash does not have the format " + hashPrefix + "<salt>$<key>")
	}
	computedHash, err := computeHash(ctx, secret, salt)
	return subtle.ConstantTimeCompare([]byte(computedHash), []byte(*hash)) == 1, err
}

// computeHash normalises secret first, because keyboards encode accented letters differently.
func computeHash(ctx context.Context, secret string, salt []byte) (string, error) {
	if err := hashSlots.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("acquire hash slot: %w", err)
	}
	defer hashSlots.Release(1)
	key := argon2.IDKey([]byte(norm.NFKC.String(secret)), salt, argonPasses, argonMemoryKiB, argonThreads, keyBytes)
	encoding := base64.RawStdEncoding
	return hashPrefix + encoding.EncodeToString(salt) + "$" + encoding.EncodeToString(key), nil
}

func generateToken() string {
	return base64.RawURLEncoding.EncodeToString(generateRandomBytes(tokenBytes))
}

// hashToken needs no salt or work factor, because a token has 256 random bits.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}

func generateRandomBytes(length int) []byte {
	buffer := make([]byte, length)
	rand.Read(buffer)
	return buffer
}
