package pos_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"awning/server/api"
	"awning/server/internal/pos"
)

func TestNormalizeEmailAcceptsTypedForms(t *testing.T) {
	for input, expected := range map[string]string{
		"sari@example.com":             "sari@example.com",
		" Sari@Example.COM\n":          "sari@example.com",
		"\u200bsari@example.com\u00a0": "sari@example.com",
		"o'neil+stall@example.co.id":   "o'neil+stall@example.co.id",
	} {
		actual, err := pos.NormalizeEmail(input)

		assert.NoError(t, err, input)
		assert.Equal(t, expected, actual)
	}
}

func TestNormalizeEmailRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{
		"", "sari", "sari@", "sari@example", "sari@example..com", "sa ri@example.com", "sa\x00ri@example.com",
		"Sari <sari@example.com>", "<sari@example.com>", "sari@example.com (Sari)", `"sari"@example.com`,
		"sari@example.com, budi@example.com", "sari@example.com\r\nBcc: budi@example.com",
		"sari@[192.0.2.1]", "sári@example.com",
	} {
		_, err := pos.NormalizeEmail(input)

		assert.Equal(t, api.ErrorCodeInvalidEmail, pos.GetErrorCode(err), "%q", input)
	}
}

func TestFormatDeviceLetterContinuesAfterZ(t *testing.T) {
	for deviceNumber, expected := range map[int]string{1: "A", 2: "B", 26: "Z", 27: "AA", 52: "AZ", 702: "ZZ", 703: "AAA"} {
		assert.Equal(t, expected, pos.FormatDeviceLetter(deviceNumber))
	}
}

func TestGenerateReferralCodeOmitsConfusableCharacters(t *testing.T) {
	for range 100 {
		assert.Regexp(t, `^[A-HJ-NP-Z2-9]{8}$`, pos.GenerateReferralCode())
	}
}

func TestIsSameStoreNameIgnoresHowANameWasTyped(t *testing.T) {
	for _, typed := range []string{"Sari's Café", "  SARI'S   CAFÉ ", "Sari’s Cafe\u0301"} {
		assert.True(t, pos.IsSameStoreName(typed, "Sari's Café"), typed)
	}
}
