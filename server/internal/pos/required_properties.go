package pos

import (
	"fmt"
	"reflect"
	"slices"
	"strings"
	"sync"

	"github.com/go-json-experiment/json/jsontext"
)

// checkRequired reads the next value, and finds the omissions that unmarshaling turns into zero
// values, such as a product without a price. In the generated types, exactly the optional
// properties are pointers.
func checkRequired(decoder *jsontext.Decoder, valueType reflect.Type) error {
	if valueType.Kind() == reflect.Pointer {
		valueType = valueType.Elem()
	}
	switch kind := decoder.PeekKind(); {
	case kind == '{' && valueType.Kind() == reflect.Struct:
		return checkRequiredInObject(decoder, valueType)
	case kind == '[' && valueType.Kind() == reflect.Slice:
		return readUntil(decoder, ']', func() error { return checkRequired(decoder, valueType.Elem()) })
	default:
		return decoder.SkipValue()
	}
}

func checkRequiredInObject(decoder *jsontext.Decoder, structType reflect.Type) error {
	fields := listFields(structType)
	isPresent := make([]bool, len(fields))
	err := readUntil(decoder, '}', func() error {
		quotedName, err := decoder.ReadValue()
		if err != nil {
			return err
		}
		index := slices.IndexFunc(fields, func(field structField) bool { return field.quotedName == string(quotedName) })
		if index < 0 {
			return decoder.SkipValue()
		}
		isPresent[index] = decoder.PeekKind() != 'n'
		return checkRequired(decoder, fields[index].valueType)
	})
	if err != nil {
		return err
	}
	for index, field := range fields {
		if !isPresent[index] && field.valueType.Kind() != reflect.Pointer {
			return fmt.Errorf("%s is required in %s", field.quotedName, structType.Name())
		}
	}
	return nil
}

// readUntil reads an array or an object, and calls readMember for each item or property.
func readUntil(decoder *jsontext.Decoder, closingKind jsontext.Kind, readMember func() error) error {
	_, err := decoder.ReadToken()
	for err == nil && decoder.PeekKind() != closingKind {
		err = readMember()
	}
	if err == nil {
		_, err = decoder.ReadToken()
	}
	return err
}

type structField struct {
	quotedName string
	valueType  reflect.Type
}

// fieldCache maps a reflect.Type to its []structField.
var fieldCache sync.Map

func listFields(structType reflect.Type) []structField {
	cached, _ := fieldCache.Load(structType)
	fields, isCached := cached.([]structField)
	if !isCached {
		for field := range structType.Fields() {
			name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			fields = append(fields, structField{`"` + name + `"`, field.Type})
		}
		fieldCache.Store(structType, fields)
	}
	return fields
}
