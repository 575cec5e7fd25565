ALTER TABLE "staff" ADD COLUMN "auth_issuer" text;--> statement-breakpoint
ALTER TABLE "staff" DROP CONSTRAINT "staff_auth_subject";--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_account" UNIQUE("auth_subject","auth_issuer");--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "issuer" text;
