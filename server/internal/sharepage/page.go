package sharepage

import (
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"
	"sync"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src data:; " +
	"frame-ancestors 'none'"

//go:embed assets/*.css assets/*.gohtml assets/*.woff2
var assets embed.FS

var pageTemplate = template.Must(template.New("page.gohtml").
	Funcs(template.FuncMap{"loadStylesheet": sync.OnceValues(buildStylesheet)}).
	ParseFS(assets, "assets/page.gohtml"))

// Page is the content of a share page. Title and Description also fill the preview tags.
type Page struct {
	StatusCode  int
	Overline    string
	Title       string
	Description string
	Job         *JobDetails
	Action      string
	// AppPath is the route that the button opens in the app.
	AppPath string
}

// JobDetails are the formatted fields that anyone with a job's link may see.
type JobDetails struct {
	Town  string
	Date  string
	Times string
	Fee   string
}

// WriteResponse renders the page as an HTTP response.
func (p Page) WriteResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	w.WriteHeader(p.StatusCode)
	return pageTemplate.Execute(w, p)
}

// buildStylesheet inlines the fonts, so that a page is a single request.
func buildStylesheet() (template.CSS, error) {
	stylesheet, err := assets.ReadFile("assets/page.css")
	if err != nil {
		return "", err
	}
	for _, family := range []string{"dm-serif-display", "outfit", "space-mono"} {
		font, err := assets.ReadFile("assets/" + family + ".woff2")
		if err != nil {
			return "", err
		}
		stylesheet = fmt.Appendf(stylesheet, "@font-face { font-family: %s; src: url(data:font/woff2;base64,%s); }\n",
			family, base64.StdEncoding.EncodeToString(font))
	}
	return template.CSS(stylesheet), nil //nolint:gosec // Built only from embedded files.
}
