package pos

import (
	"crypto/rand"
	"net/mail"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"awning/server/api"
)

const (
	// ReferralReward is the PRO time that one claim adds to both users.
	ReferralReward = 7 * 24 * time.Hour
	// PurgeDelay is the time from a deletion request to the purge.
	PurgeDelay = 7 * 24 * time.Hour

	referralCodeLength = 8
	// referralCodeAlphabet omits I, O, 0 and 1, which readers confuse. Its length divides 256, so
	// a random byte selects a character without bias.
	referralCodeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
)

// Session names one sign-in of one device. It is what a token carries.
type Session struct {
	ID       uuid.UUID
	UserID   uuid.UUID
	DeviceID uuid.UUID
}

// Identity is the authenticated caller, as the database described it when the request began.
type Identity struct {
	UserID   uuid.UUID
	DeviceID uuid.UUID
	Email    string
	// StoreID is uuid.Nil until the store is created.
	StoreID       uuid.UUID
	StoreRevision int64
	IsPro         bool
	SyncEpoch     string
}

// CheckSyncEpoch returns sync_epoch_changed unless the client's epoch is the current one.
func (identity Identity) CheckSyncEpoch(clientEpoch string) error {
	if clientEpoch == identity.SyncEpoch {
		return nil
	}
	return &Error{
		Code:      api.ErrorCodeSyncEpochChanged,
		Message:   "syncEpoch is not the current epoch; push acknowledged rows again and pull from revision 0",
		SyncEpoch: identity.SyncEpoch,
	}
}

// StoreRevision is a revision to announce to a store's devices.
type StoreRevision struct {
	StoreID  uuid.UUID
	Revision int64
}

// NormalizeEmail returns the trimmed, lower-case form of a bare ASCII address.
func NormalizeEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(input, isInvisible))
	parsed, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	isBareAddress := err == nil && parsed.Address == email
	isASCII := !strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII })
	isDomainName := strings.Contains(domain, ".") && !strings.HasPrefix(domain, "[")
	if !isBareAddress || !isASCII || !isDomainName {
		return "", Errorf(api.ErrorCodeInvalidEmail, "email must be a bare ASCII address such as name@example.com")
	}
	return email, nil
}

// NormalizeCode returns a typed or pasted code in upper case, without invisible characters.
func NormalizeCode(input string) string {
	return strings.ToUpper(strings.Join(strings.FieldsFunc(input, isInvisible), ""))
}

func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.In(character, unicode.Cc, unicode.Cf)
}

// IsSameStoreName compares a typed name with the stored one, ignoring case, spacing, Unicode
// composition and the curly apostrophe that phone keyboards substitute.
func IsSameStoreName(typed, stored string) bool {
	normalize := func(name string) string {
		name = strings.NewReplacer("’", "'", "‘", "'").Replace(norm.NFKC.String(name))
		return cases.Fold().String(strings.Join(strings.FieldsFunc(name, isInvisible), " "))
	}
	return normalize(typed) == normalize(stored)
}

// GenerateReferralCode returns a random code of eight characters.
func GenerateReferralCode() string {
	code := make([]byte, referralCodeLength)
	rand.Read(code)
	for index, value := range code {
		code[index] = referralCodeAlphabet[int(value)%len(referralCodeAlphabet)]
	}
	return string(code)
}

// FormatDeviceLetter returns A for device number 1, Z for 26 and AA for 27.
func FormatDeviceLetter(deviceNumber int) string {
	letter := ""
	for remaining := deviceNumber; remaining > 0; remaining = (remaining - 1) / 26 {
		letter = string(rune('A'+(remaining-1)%26)) + letter
	}
	return letter
}
