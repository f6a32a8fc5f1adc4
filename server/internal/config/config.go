// Package config reads and validates the server's environment variables.
package config

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Config holds every setting. The file .env.example documents each variable.
type Config struct {
	DatabaseURL      string     `env:"DATABASE_URL" validate:"required"`
	HTTPAddr         string     `env:"HTTP_ADDR" envDefault:":8080" validate:"contains=:"`
	MetricsAddr      string     `env:"METRICS_ADDR" validate:"omitempty,contains=:"`
	PublicURL        string     `env:"PUBLIC_URL" validate:"omitempty,http_url"`
	OperatorEmail    string     `env:"OPERATOR_EMAIL" validate:"required_with=SMTP.Host,omitempty,email"`
	TrustedProxies   []string   `env:"TRUSTED_PROXIES" validate:"dive,cidr|ip"`
	LogLevel         slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	SMSGatewayDomain string     `env:"SMS_GATEWAY_DOMAIN" validate:"omitempty,fqdn"`
	SMTP             SMTP
	Photos           Photos
	RateLimits       RateLimits
}

// SMTP describes the relay that delivers mail. Mail is unavailable while Host is empty.
type SMTP struct {
	Host     string `env:"SMTP_HOST"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	TLSMode  string `env:"SMTP_TLS_MODE" envDefault:"starttls" validate:"oneof=starttls implicit none"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From     string `env:"SMTP_FROM" validate:"required_with=Host,omitempty,email"`
}

// Photos selects the photo store: the S3 bucket if S3Endpoint is set, otherwise Directory.
type Photos struct {
	Directory   string `env:"PHOTO_DIRECTORY" envDefault:"data/photos"`
	S3Endpoint  string `env:"S3_ENDPOINT" validate:"omitempty,http_url"`
	S3Region    string `env:"S3_REGION"`
	S3Bucket    string `env:"S3_BUCKET" validate:"required_with=S3Endpoint"`
	S3AccessKey string `env:"S3_ACCESS_KEY" validate:"required_with=S3Endpoint"`
	S3SecretKey string `env:"S3_SECRET_KEY" validate:"required_with=S3Endpoint"`
}

// RateLimits are request counts that each instance enforces separately.
type RateLimits struct {
	SignInsPerMinute        int `env:"RATE_LIMIT_SIGN_INS_PER_MINUTE" envDefault:"60" validate:"min=1"`
	PasswordAttemptsPerHour int `env:"RATE_LIMIT_PASSWORD_ATTEMPTS_PER_HOUR" envDefault:"30" validate:"min=1"`
	CodesPerHour            int `env:"RATE_LIMIT_CODES_PER_HOUR" envDefault:"60" validate:"min=1"`
	SMSPerHour              int `env:"RATE_LIMIT_SMS_PER_HOUR" envDefault:"500" validate:"min=1"`
	UploadsPerHour          int `env:"RATE_LIMIT_UPLOADS_PER_HOUR" envDefault:"60" validate:"min=1"`
	MessagesPerMinute       int `env:"RATE_LIMIT_MESSAGES_PER_MINUTE" envDefault:"120" validate:"min=1"`
	ReportsPerHour          int `env:"RATE_LIMIT_REPORTS_PER_HOUR" envDefault:"20" validate:"min=1"`
}

// Load parses environment. Its error names the variables that failed the first failing check.
func Load(environment map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, findUnparsableVariables(environment)
	}
	for index, proxy := range cfg.TrustedProxies {
		cfg.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	if cfg.SMSGatewayDomain != "" && cfg.SMTP.Host == "" {
		return Config{}, errors.New("SMTP_HOST is required with SMS_GATEWAY_DOMAIN")
	}
	if err := validateConfig(cfg); err != nil {
		return Config{}, err
	}
	_, port, err := net.SplitHostPort(cfg.HTTPAddr)
	if err != nil {
		return Config{}, fmt.Errorf("HTTP_ADDR: %w", err)
	}
	cfg.PublicURL = cmp.Or(strings.TrimRight(cfg.PublicURL, "/"), "http://localhost:"+port)
	return cfg, nil
}

// findUnparsableVariables parses each variable alone, because env's errors name only struct fields.
func findUnparsableVariables(environment map[string]string) error {
	var errs []error
	for name, value := range environment {
		if _, err := env.ParseAsWithOptions[Config](
			env.Options{Environment: map[string]string{name: value}},
		); err != nil {
			errs = append(errs, fmt.Errorf("%s: %w", name, err))
		}
	}
	return errors.Join(errs...)
}

func validateConfig(cfg Config) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string { return field.Tag.Get("env") })
	err := validate.Struct(cfg)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	errs := make([]error, len(violations))
	for index, violation := range violations {
		if strings.HasPrefix(violation.Tag(), "required") {
			errs[index] = fmt.Errorf("%s is required", violation.Field())
			continue
		}
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		errs[index] = fmt.Errorf("%s=%v does not satisfy %q", violation.Field(), violation.Value(), rule)
	}
	return errors.Join(errs...)
}
