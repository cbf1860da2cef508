-- +goose Up

-- One row for each document of a store, other than a sale. `kind` is a pos.Kind. A row that phones
-- pull has a revision and a window_date, which is 'infinity' unless the row can leave their window.
CREATE TABLE records (
    store_id    uuid NOT NULL,
    id          uuid NOT NULL,
    kind        text NOT NULL,
    revision    bigint,
    window_date date,
    occurred_at timestamptz,
    document    json NOT NULL,
    PRIMARY KEY (store_id, id, kind)
);
CREATE INDEX records_pull ON records (store_id, window_date, revision) WHERE window_date IS NOT NULL;
CREATE INDEX records_closed ON records (store_id, revision)
    WHERE kind IN ('order', 'receivable') AND window_date < 'infinity';
CREATE INDEX records_history ON records (store_id, kind, window_date, occurred_at, id)
    WHERE occurred_at IS NOT NULL;

-- `document` is the API's Sale, and the other columns are copies for filters and sums. The amount
-- of a payment method is null if the sale does not use that method.
CREATE TABLE sales (
    store_id          uuid NOT NULL,
    id                uuid NOT NULL,
    revision          bigint NOT NULL,
    paid_at           timestamptz NOT NULL,
    total             bigint NOT NULL,
    cash_amount       bigint,
    transfer_amount   bigint,
    ewallet_amount    bigint,
    receivable_amount bigint,
    business_date     date NOT NULL,
    number            integer NOT NULL,
    is_voided         boolean NOT NULL,
    is_paid_twice     boolean NOT NULL,
    device_letter     text,
    search_text       text NOT NULL,
    document          json NOT NULL,
    PRIMARY KEY (store_id, id)
);
-- The predicates hold for every row. They hide these indexes from a lookup by id, which the planner
-- would otherwise run on store_id alone while its statistics show one sale a store.
CREATE INDEX sales_pull ON sales (store_id, business_date, revision) WHERE business_date IS NOT NULL;
CREATE INDEX sales_history ON sales (store_id, business_date, paid_at, id) WHERE business_date IS NOT NULL;
CREATE INDEX sales_paid_twice ON sales (store_id, business_date, paid_at, id) WHERE is_paid_twice;

-- variant_id is set only when the variant's own stock level moved. The key ends with reason so that
-- an id that a phone chose cannot collide with one that the server derived.
CREATE TABLE stock_movements (
    store_id          uuid NOT NULL,
    product_id        uuid NOT NULL,
    occurred_at       timestamptz NOT NULL,
    id                uuid NOT NULL,
    delta_thousandths bigint NOT NULL,
    employee_id       uuid NOT NULL,
    variant_id        uuid,
    sale_id           uuid,
    reason            text NOT NULL,
    PRIMARY KEY (store_id, product_id, occurred_at, id, reason)
);

-- The idempotency keys of the Outbox rows that were applied.
CREATE TABLE applied_rows (
    store_id uuid NOT NULL,
    id       uuid NOT NULL,
    PRIMARY KEY (store_id, id)
);

-- A trigger takes the place of foreign keys, whose check would run for each of a sale's rows. Every
-- writer holds the store's row lock, so it cannot write for a deleted store.
-- +goose StatementBegin
CREATE FUNCTION delete_store_data() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM records WHERE store_id = OLD.id;
    DELETE FROM sales WHERE store_id = OLD.id;
    DELETE FROM stock_movements WHERE store_id = OLD.id;
    DELETE FROM applied_rows WHERE store_id = OLD.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_store_data AFTER DELETE ON stores FOR EACH ROW EXECUTE FUNCTION delete_store_data();

-- +goose Down

DROP TRIGGER delete_store_data ON stores;
DROP FUNCTION delete_store_data;
DROP TABLE applied_rows, stock_movements, sales, records;
