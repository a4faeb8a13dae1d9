-- Deleting a service or a hall looks for its open requests.
create index on requests (offer_id);
