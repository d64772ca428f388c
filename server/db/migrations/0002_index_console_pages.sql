DROP INDEX "entries_pending";--> statement-breakpoint
DROP INDEX "entries_approved";--> statement-breakpoint
DROP INDEX "entries_rejected";--> statement-breakpoint
CREATE INDEX "entries_pending" ON "entries" USING btree ("submitted_at","id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "entries_approved" ON "entries" USING btree ("approved_at","id") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "entries_rejected" ON "entries" USING btree ("rejected_at","id") WHERE status = 'rejected';