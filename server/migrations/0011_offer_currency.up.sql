-- A job's currency can be edited after an offer has closed, so offers and their events keep their own.
ALTER TABLE offers ADD COLUMN currency text;
UPDATE offers SET currency = jobs.currency FROM jobs WHERE jobs.id = offers.job_id;
ALTER TABLE offers ALTER COLUMN currency SET NOT NULL;

ALTER TABLE messages ADD COLUMN currency text;
UPDATE messages SET currency = jobs.currency
FROM threads JOIN jobs ON jobs.id = threads.job_id
WHERE threads.id = messages.thread_id AND messages.fee_minor IS NOT NULL;

CREATE OR REPLACE VIEW message_details AS
    SELECT messages.id, messages.thread_id, messages.sequence, messages.sender_id, messages.text,
        messages.photo_id, photos.width AS photo_width, photos.height AS photo_height,
        messages.event_type, messages.fee_minor, messages.sent_at, messages.currency
    FROM messages
    LEFT JOIN photos ON photos.id = messages.photo_id;
