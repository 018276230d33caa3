DROP INDEX "tasks_creator_id_sort_index_index";--> statement-breakpoint
CREATE INDEX "tasks_creator_id_index" ON "tasks" USING btree ("creator_id");--> statement-breakpoint
CREATE INDEX "tasks_without_goal" ON "tasks" USING btree ("creator_id","sort_index") WHERE goal_id is null;