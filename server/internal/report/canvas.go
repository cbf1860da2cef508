package report

import (
	"bytes"
	"fmt"

	"github.com/jung-kurt/gofpdf"
)

// Lengths are millimetres on A4.
const (
	pageMargin   = 18.0
	contentWidth = 210 - 2*pageMargin
	pageBottom   = 297 - pageMargin
	rowHeight    = 7.0
	figureWidth  = 32.0
	chartHeight  = 30.0
	fontFamily   = "PlusJakartaSans"
)

type color struct{ red, green, blue int }

var (
	textColor      = color{15, 23, 42}
	secondaryColor = color{91, 107, 130}
	borderColor    = color{226, 232, 240}
	primaryColor   = color{79, 70, 229}
	tintColor      = color{238, 242, 255}
	warningColor   = color{146, 64, 14}
)

type textStyle struct {
	sizePoints float64
	isBold     bool
	color      color
}

var (
	titleStyle   = textStyle{22, true, textColor}
	figureStyle  = textStyle{16, true, primaryColor}
	headingStyle = textStyle{11, true, textColor}
	bodyStyle    = textStyle{9.5, false, textColor}
	captionStyle = textStyle{8.5, false, secondaryColor}
	warningStyle = textStyle{9, false, warningColor}
)

// canvas draws the report's elements from the top down, and starts a page when one is full.
type canvas struct {
	pdf       *gofpdf.Fpdf
	cleanText func(string) string
}

func newCanvas(getFooter func(pageNumber int) string) (*canvas, error) {
	cleanText, err := newTextCleaner()
	if err != nil {
		return nil, err
	}
	c := &canvas{pdf: gofpdf.New("P", "mm", "A4", ""), cleanText: cleanText}
	// gofpdf writes to the bytes of a font.
	c.pdf.AddUTF8FontFromBytes(fontFamily, "", bytes.Clone(regularFont))
	c.pdf.AddUTF8FontFromBytes(fontFamily, "B", bytes.Clone(boldFont))
	c.pdf.SetMargins(pageMargin, pageMargin, pageMargin)
	c.pdf.SetCellMargin(0)
	c.pdf.SetAutoPageBreak(false, 0)
	c.pdf.SetFooterFunc(func() {
		c.pdf.SetY(pageBottom + 4)
		c.drawCell(getFooter(c.pdf.PageNo()), captionStyle, contentWidth, rowHeight, "C")
	})
	c.pdf.AddPage()
	return c, nil
}

func (c *canvas) encode() ([]byte, error) {
	var content bytes.Buffer
	if err := c.pdf.Output(&content); err != nil {
		return nil, fmt.Errorf("write the report PDF: %w", err)
	}
	return content.Bytes(), nil
}

// reserveHeight starts a new page unless height fits on this one, and reports whether it did.
func (c *canvas) reserveHeight(height float64) bool {
	isFull := c.pdf.GetY()+height > pageBottom
	if isFull {
		c.pdf.AddPage()
	}
	return isFull
}

func (c *canvas) setFillColor(fill color) {
	c.pdf.SetFillColor(fill.red, fill.green, fill.blue)
}

// drawCell shrinks text that is too wide, so that no name or figure is cut.
func (c *canvas) drawCell(text string, style textStyle, width, height float64, alignment string) {
	fontStyle := ""
	if style.isBold {
		fontStyle = "B"
	}
	text = c.cleanText(text)
	c.pdf.SetFont(fontFamily, fontStyle, style.sizePoints)
	if textWidth := c.pdf.GetStringWidth(text); textWidth > width {
		c.pdf.SetFontSize(style.sizePoints * width / textWidth)
	}
	c.pdf.SetTextColor(style.color.red, style.color.green, style.color.blue)
	c.pdf.CellFormat(width, height, text, "", 0, alignment, false, 0, "")
}

func (c *canvas) drawLine(text string, style textStyle) {
	height := style.sizePoints * 0.55
	c.reserveHeight(height)
	c.drawCell(text, style, contentWidth, height, "L")
	c.pdf.Ln(height)
}

// drawAwning draws the logo's stripes along the top edge of the page.
func (c *canvas) drawAwning() {
	const stripeWidth, stripeCount = 10.0, 21
	for index := range stripeCount {
		c.setFillColor([]color{primaryColor, {199, 210, 254}}[index%2])
		c.pdf.Rect(float64(index)*stripeWidth, 0, stripeWidth, 5, "F")
		c.pdf.Circle((float64(index)+0.5)*stripeWidth, 5, stripeWidth/2, "F")
	}
}

type figure struct{ label, value string }

func (c *canvas) drawFigures(figures []figure) {
	const gap, padding, height = 4.0, 5.0, 21.0
	width := (contentWidth+gap)/float64(len(figures)) - gap
	top := c.pdf.GetY() + gap
	for index, figure := range figures {
		left := pageMargin + float64(index)*(width+gap)
		c.setFillColor(tintColor)
		c.pdf.RoundedRect(left, top, width, height, 4, "1234", "F")
		c.pdf.SetXY(left+padding, top+3.5)
		c.drawCell(figure.label, captionStyle, width-2*padding, 5, "L")
		c.pdf.SetXY(left+padding, top+9)
		c.drawCell(figure.value, figureStyle, width-2*padding, 8, "L")
	}
	c.pdf.SetY(top + height + gap)
}

// table has a name in its first column and figures in the others.
type table struct {
	header []string
	rows   [][]string
}

func (c *canvas) drawRow(cells []string, nameStyle, valueStyle textStyle) {
	const gap = 2.0
	c.drawCell(cells[0], nameStyle, contentWidth-float64(len(cells)-1)*figureWidth, rowHeight, "L")
	for _, cell := range cells[1:] {
		c.pdf.SetX(c.pdf.GetX() + gap)
		c.drawCell(cell, valueStyle, figureWidth-gap, rowHeight, "R")
	}
	c.pdf.Ln(rowHeight)
	c.pdf.SetDrawColor(borderColor.red, borderColor.green, borderColor.blue)
	c.pdf.Line(pageMargin, c.pdf.GetY(), pageMargin+contentWidth, c.pdf.GetY())
}

// drawTable repeats the header on each page.
func (c *canvas) drawTable(content table) {
	c.pdf.Ln(rowHeight)
	c.reserveHeight(3 * rowHeight)
	c.drawRow(content.header, headingStyle, captionStyle)
	for _, row := range content.rows {
		if c.reserveHeight(rowHeight) {
			c.drawRow(content.header, headingStyle, captionStyle)
		}
		c.drawRow(row, bodyStyle, bodyStyle)
	}
}

type bar struct {
	label string
	value int64
}

// drawBarChart labels as many bars as fit.
func (c *canvas) drawBarChart(title, caption string, bars []bar) {
	const maxLabelCount = 12
	c.pdf.Ln(rowHeight)
	c.reserveHeight(chartHeight + 3*rowHeight)
	c.drawRow([]string{title, caption}, headingStyle, captionStyle)
	maxValue := max(1, findMaxValue(bars))
	width := contentWidth / float64(len(bars))
	labelInterval := (len(bars) + maxLabelCount - 1) / maxLabelCount
	baseline := c.pdf.GetY() + chartHeight + 3
	for index, bar := range bars {
		left, height := pageMargin+float64(index)*width, chartHeight*float64(bar.value)/float64(maxValue)
		c.setFillColor(primaryColor)
		c.pdf.Rect(left, baseline-height, width*0.8, height, "F")
		if index%labelInterval == 0 {
			c.pdf.SetXY(left, baseline+1)
			c.drawCell(bar.label, captionStyle, width*float64(labelInterval)-1, 5, "L")
		}
	}
	c.pdf.SetY(baseline + 6)
}

func findMaxValue(bars []bar) int64 {
	var maxValue int64
	for _, bar := range bars {
		maxValue = max(maxValue, bar.value)
	}
	return maxValue
}
