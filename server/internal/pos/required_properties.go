package pos

import (
	"fmt"
	"reflect"
	"strings"
	"sync"
)

// checkRequired finds the omissions that encoding/json would turn into zero values, such as a
// product without a price. In the generated types, exactly the optional properties are pointers.
func checkRequired(value any, valueType reflect.Type) error {
	if valueType.Kind() == reflect.Pointer {
		valueType = valueType.Elem()
	}
	if items, isArray := value.([]any); isArray && valueType.Kind() == reflect.Slice {
		for _, item := range items {
			if err := checkRequired(item, valueType.Elem()); err != nil {
				return err
			}
		}
	}
	if properties, isObject := value.(map[string]any); isObject && valueType.Kind() == reflect.Struct {
		for _, field := range listFields(valueType) {
			property := properties[field.jsonName]
			if property == nil && field.valueType.Kind() != reflect.Pointer {
				return fmt.Errorf("%s is required in %s", field.jsonName, valueType.Name())
			}
			if err := checkRequired(property, field.valueType); err != nil {
				return err
			}
		}
	}
	return nil
}

type structField struct {
	jsonName  string
	valueType reflect.Type
}

// fieldCache maps a reflect.Type to its []structField.
var fieldCache sync.Map

func listFields(structType reflect.Type) []structField {
	cached, _ := fieldCache.Load(structType)
	fields, isCached := cached.([]structField)
	if !isCached {
		for field := range structType.Fields() {
			jsonName, _, _ := strings.Cut(field.Tag.Get("json"), ",")
			fields = append(fields, structField{jsonName, field.Type})
		}
		fieldCache.Store(structType, fields)
	}
	return fields
}
