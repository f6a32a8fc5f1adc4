package server

import (
	"net/http"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

type metrics struct {
	registry          *prometheus.Registry
	taskFailures      *prometheus.CounterVec
	sweepSuccessTimes *prometheus.GaugeVec
}

func newMetrics(pool *pgxpool.Pool) *metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	factory := promauto.With(registry)
	factory.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "understudy_database_connections_in_use",
		Help: "Pool connections that are currently acquired.",
	}, func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewCounterFunc(prometheus.CounterOpts{
		Name: "understudy_database_wait_seconds_total",
		Help: "Time spent waiting for a pool connection.",
	}, func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	return &metrics{
		registry: registry,
		taskFailures: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "understudy_task_failures_total",
			Help: "Failed task attempts by kind.",
		}, []string{"kind"}),
		sweepSuccessTimes: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "understudy_sweep_last_success_timestamp_seconds",
			Help: "Unix time at which each sweep last succeeded.",
		}, []string{"sweep"}),
	}
}

func (m *metrics) newHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}
