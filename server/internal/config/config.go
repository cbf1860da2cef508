// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Server holds every setting except those of the mail transport. docs/deployment.md describes them.
type Server struct {
	ListenAddress          string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
	FeedbackAddress        string        `env:"FEEDBACK_ADDRESS,notEmpty"`
	TrustedProxies         []Network     `env:"TRUSTED_PROXIES"`
	CORSAllowedHosts       []string      `env:"CORS_ALLOWED_HOSTS"`
	JobInterval            time.Duration `env:"JOB_INTERVAL" envDefault:"1m"`
	SocketHeartbeat        time.Duration `env:"SOCKET_HEARTBEAT" envDefault:"20s"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	Limits                 Limits        `envPrefix:"LIMIT_"`
}

// Network is an address range. Its text form is CIDR notation, or one address.
type Network struct {
	netip.Prefix
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (network *Network) UnmarshalText(text []byte) error {
	trimmed := strings.TrimSpace(string(text))
	if address, err := netip.ParseAddr(trimmed); err == nil {
		network.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	return network.Prefix.UnmarshalText([]byte(trimmed))
}

// Limits holds the rate limits. A client is one IPv4 address or one IPv6 /64 network.
type Limits struct {
	RequestsPerClientPerMinute     int `env:"REQUESTS_PER_CLIENT_PER_MINUTE" envDefault:"3000"`
	ConcurrentSyncRequests         int `env:"CONCURRENT_SYNC_REQUESTS" envDefault:"500"`
	CodesPerEmailPerHour           int `env:"CODES_PER_EMAIL_PER_HOUR" envDefault:"5"`
	CodesPerClientPerHour          int `env:"CODES_PER_CLIENT_PER_HOUR" envDefault:"60"`
	ReferralClaimsPerUserPerHour   int `env:"REFERRAL_CLAIMS_PER_USER_PER_HOUR" envDefault:"10"`
	ReferralClaimsPerClientPerHour int `env:"REFERRAL_CLAIMS_PER_CLIENT_PER_HOUR" envDefault:"60"`
	FeedbackPerUserPerHour         int `env:"FEEDBACK_PER_USER_PER_HOUR" envDefault:"10"`
	PhotosPerUserPerHour           int `env:"PHOTOS_PER_USER_PER_HOUR" envDefault:"500"`
}

// SMTP holds the settings of the mail transport.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// LoadServer reads and checks the settings in environment.
func LoadServer(environment map[string]string) (Server, error) {
	settings, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	switch {
	case err != nil:
		return Server{}, err
	case len(settings.JWTSecret) < minSecretLength:
		return Server{}, fmt.Errorf("JWT_SECRET must have at least %d characters, got %d", minSecretLength, len(settings.JWTSecret))
	case !isMailAddress(settings.FeedbackAddress):
		return Server{}, fmt.Errorf("FEEDBACK_ADDRESS must be a mail address, got %q", settings.FeedbackAddress)
	case settings.DatabaseMaxConnections < 2:
		return Server{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS must be at least 2, got %d", settings.DatabaseMaxConnections)
	case settings.JobInterval < time.Second:
		return Server{}, fmt.Errorf("JOB_INTERVAL must be at least 1s, got %s", settings.JobInterval)
	case settings.SocketHeartbeat <= 0 || settings.SocketHeartbeat > 25*time.Second:
		return Server{}, fmt.Errorf("SOCKET_HEARTBEAT must be above 0s and at most 25s, got %s", settings.SocketHeartbeat)
	}
	return settings, nil
}

func isMailAddress(address string) bool {
	_, err := mail.ParseAddress(address)
	return err == nil
}

// LoadSMTP reads the mail settings in environment.
func LoadSMTP(environment map[string]string) (SMTP, error) {
	return env.ParseAsWithOptions[SMTP](env.Options{Environment: environment})
}
