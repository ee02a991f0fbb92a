CREATE TABLE "backup_chunks" (
	"object_name" text NOT NULL,
	"chunk_index" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "backup_chunks_object_name_chunk_index_pk" PRIMARY KEY("object_name","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "backup_objects" (
	"name" text PRIMARY KEY NOT NULL,
	"etag" text NOT NULL,
	"version" integer NOT NULL,
	"size" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "backup_chunks" ADD CONSTRAINT "backup_chunks_object_name_backup_objects_name_fk" FOREIGN KEY ("object_name") REFERENCES "public"."backup_objects"("name") ON DELETE cascade ON UPDATE no action;