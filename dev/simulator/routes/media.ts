import cors from 'cors';
import express, { Router } from 'express';
import { signDeletion, signDownload, signUpload } from '../../functions/localMediaStore';

/** An in-memory bucket. As with the real one, a signature fixes the path, the type and the size. */
export function createMediaRouter(): Router {
  const objects = new Map<string, { contentType: string; content: Buffer }>();

  return Router()
    .use(cors())
    .put('/*objectPath', express.raw({ type: () => true, limit: '200mb' }), (request, response) => {
      const objectPath = request.path.slice(1);
      const contentType = request.get('content-type') ?? '';
      const content: Buffer = request.body;
      if (request.query.signature !== signUpload({ objectPath, contentType, sizeBytes: content.length })) {
        return response.sendStatus(403);
      }
      if (objects.has(objectPath)) return response.sendStatus(412);
      objects.set(objectPath, { contentType, content });
      return response.sendStatus(200);
    })
    .delete('/*pathPrefix', (request, response) => {
      const pathPrefix = request.path.slice(1);
      if (request.query.signature !== signDeletion(pathPrefix)) return response.sendStatus(403);
      for (const objectPath of objects.keys()) {
        if (objectPath.startsWith(pathPrefix)) objects.delete(objectPath);
      }
      return response.sendStatus(204);
    })
    .get('/*objectPath', (request, response) => {
      const objectPath = request.path.slice(1);
      if (request.query.signature !== signDownload(objectPath)) return response.sendStatus(403);
      const object = objects.get(objectPath);
      return object ? response.type(object.contentType).send(object.content) : response.sendStatus(404);
    });
}
