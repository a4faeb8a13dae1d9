import { randomUUID } from 'node:crypto';
import { API_PREFIX, pathOf } from '@belfry/core/api/endpoint';
import { DONE } from '@belfry/core/api/shapes';
import { optionsOf } from '@belfry/core/config/featureSetting';
import {
  confirmAddress,
  correctAddress,
  eraseMyConversation,
  followUp,
  getMyAttachment,
  getMyConversation,
  listMyMessages,
  markMessageRead,
  sendMessage,
  uploadAttachment,
  type MyConversation,
} from '@belfry/core/officials/api';
import type { Entry } from '@belfry/core/officials/conversation';
import { dueDateOf } from '@belfry/core/officials/dueDate';
import { createCodes, type SendMail } from './codes';
import type { Content } from './content';
import { byId, listsByDevice, pageOf, references, route, type Call, type Route } from './route';
import { createUploads } from './uploads';

const justReceived = {
  status: 'received',
  addressState: 'unconfirmed',
  answered: false,
  passedOnAt: null,
  answeredAt: null,
  unread: false,
  senderBounced: false,
  awaitsRating: false,
  helpful: null,
  canFollowUp: true,
  handover: null,
} as const;

/** Messages to officials. Nobody answers them. */
export function messageRoutes({ officials }: Content, sendMail: SendMail): Route[] {
  const conversationsOf = listsByDevice<MyConversation>();
  const nextReference = references('M');
  const codes = createCodes('Confirm your address', sendMail);
  const files = createUploads();
  const own = (call: { deviceId: string; params: { id: string } }): MyConversation =>
    byId(conversationsOf(call), call.params.id);

  const entryOf = (call: Call<typeof followUp> | Call<typeof sendMessage>, id: string): Entry => ({
    id: randomUUID(),
    kind: 'message',
    author: 'resident',
    authorName: null,
    body: call.body.body,
    attachments: call.body.attachmentIds.map((fileId) => ({
      ...files.find(call, fileId),
      url: API_PREFIX + pathOf(getMyAttachment, { id, fileId }),
    })),
    createdAt: call.now.toISOString(),
  });

  async function receive(call: Call<typeof sendMessage>): Promise<MyConversation> {
    const official = byId(officials, call.params.id);
    const [id, createdAt] = [randomUUID(), call.now.toISOString()];
    const conversation = {
      ...call.body,
      ...justReceived,
      id,
      entries: [entryOf(call, id)],
      ref: nextReference(call),
      officialId: official.id,
      officialName: official.name,
      officialRole: official.role,
      handling: official.handling,
      dueOn: dueDateOf(call.now, optionsOf(call.features, 'officials').answerDays, call.town),
      createdAt,
      updatedAt: createdAt,
    };
    conversationsOf(call).unshift(conversation);
    await codes.mail(conversation.replyEmail);
    return conversation;
  }

  return [
    route(uploadAttachment, files.store),
    route(sendMessage, receive),
    route(listMyMessages, (call) => pageOf(conversationsOf(call), call.query)),
    route(getMyConversation, own),
    route(getMyAttachment, (call) => files.send(call, call.params.fileId)),
    route(markMessageRead, () => DONE),
    route(followUp, (call) => {
      own(call).entries.push(entryOf(call, call.params.id));
      return DONE;
    }),
    route(confirmAddress, (call) => {
      codes.spend(own(call).replyEmail, call.body.code);
      own(call).addressState = 'confirmed';
      return DONE;
    }),
    route(correctAddress, (call) => {
      own(call).replyEmail = call.body.replyEmail;
      return codes.mail(call.body.replyEmail).then(() => DONE);
    }),
    route(eraseMyConversation, (call) => {
      conversationsOf(call).splice(conversationsOf(call).indexOf(own(call)), 1);
      return DONE;
    }),
  ];
}
