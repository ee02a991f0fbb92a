-- Ciphertext is incompressible, so PostgreSQL should not try to compress it.
ALTER TABLE "backup_chunks" ALTER COLUMN "data" SET STORAGE EXTERNAL;
