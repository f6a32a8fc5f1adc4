package config_test

import (
	"os"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"understudy/server/internal/config"
)

func TestLoadNeedsOnlyDatabaseURL(t *testing.T) {
	cfg, err := config.Load(map[string]string{"DATABASE_URL": "postgres:///understudy"})

	require.NoError(t, err)
	require.Equal(t, ":8080", cfg.HTTPAddr)
}

func TestPublicURLDefaultsToPortOfHTTPAddr(t *testing.T) {
	cfg, err := config.Load(map[string]string{"DATABASE_URL": "postgres:///understudy", "HTTP_ADDR": ":9000"})

	require.NoError(t, err)
	require.Equal(t, "http://localhost:9000", cfg.PublicURL)
}

func TestLoadNamesInvalidVariable(t *testing.T) {
	for _, testCase := range []struct{ name, value, expectedMessage string }{
		{"DATABASE_URL", "", "DATABASE_URL is required"},
		{"HTTP_ADDR", "8080", `HTTP_ADDR=8080 does not satisfy "contains=:"`},
		{"PUBLIC_URL", "example.com", `PUBLIC_URL=example.com does not satisfy "http_url"`},
		{"TRUSTED_PROXIES", "10.0.0.0/8, proxy", `TRUSTED_PROXIES[1]=proxy does not satisfy "cidr|ip"`},
		{"LOG_LEVEL", "verbose", "LOG_LEVEL"},
		{"SMTP_HOST", "smtp.example.com", "SMTP_FROM is required"},
		{"SMTP_HOST", "smtp.example.com", "OPERATOR_EMAIL is required"},
		{"SMTP_PORT", "smtp", "SMTP_PORT"},
		{"SMTP_TLS_MODE", "ssl", `SMTP_TLS_MODE=ssl does not satisfy "oneof=starttls implicit none"`},
		{"SMS_GATEWAY_DOMAIN", "sms.example.com", "SMTP_HOST is required with SMS_GATEWAY_DOMAIN"},
		{"S3_ENDPOINT", "https://s3.example.com", "S3_BUCKET is required"},
		{"RATE_LIMIT_CODES_PER_HOUR", "0", `RATE_LIMIT_CODES_PER_HOUR=0 does not satisfy "min=1"`},
	} {
		environment := map[string]string{"DATABASE_URL": "postgres:///understudy"}
		environment[testCase.name] = testCase.value

		_, err := config.Load(environment)

		require.ErrorContains(t, err, testCase.expectedMessage)
	}
}

func TestExampleFileDocumentsEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	variables, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	for _, variable := range variables {
		require.Regexp(t, `(?m)^(# )?`+variable.Key+`=`, string(example))
	}
}
