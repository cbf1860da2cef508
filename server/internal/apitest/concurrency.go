package apitest

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// WaitUntil polls isDone, and fails the test if it is still false after 30 seconds.
func WaitUntil(t testing.TB, description string, isDone func() bool) {
	t.Helper()
	deadline := time.Now().Add(30 * time.Second)
	for !isDone() {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", description)
		time.Sleep(25 * time.Millisecond)
	}
}

// CountStatuses sends requestCount requests at once, and counts the responses by status.
func CountStatuses(requestCount int, send func(index int) Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = send(index).Status })
	}
	group.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
