package httpapi

import (
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"

	"awning/server/internal/config"
)

// ipv6ClientPrefixBits is the size of the network that one subscriber is usually given.
const ipv6ClientPrefixBits = 64

// getClientAddress returns the nearest address that is not a trusted proxy. It reads
// X-Forwarded-For from the right, because the client chooses what stands on the left.
func getClientAddress(c *fiber.Ctx, trustedProxies []config.Network) netip.Addr {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	var hops []string
	for _, header := range c.Request().Header.PeekAll(fiber.HeaderXForwardedFor) {
		hops = append(hops, strings.Split(string(header), ",")...)
	}
	for _, hop := range slices.Backward(hops) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(network config.Network) bool { return network.Contains(address) })
		hopAddress, err := parseHopAddress(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	return address
}

// parseHopAddress accepts an address with a port, which some load balancers write.
func parseHopAddress(hop string) (netip.Addr, error) {
	if addressWithPort, err := netip.ParseAddrPort(hop); err == nil {
		return addressWithPort.Addr(), nil
	}
	return netip.ParseAddr(hop)
}

// getClientKey returns the subject of per-client rate limits.
func (h *handler) getClientKey(c *fiber.Ctx) string {
	address := getClientAddress(c, h.Settings.TrustedProxies)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6ClientPrefixBits).Masked().String()
	}
	return address.String()
}
