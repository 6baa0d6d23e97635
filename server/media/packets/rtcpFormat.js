export const PACKET_TYPES = {
  senderReport: 200,
  receiverReport: 201,
  transportFeedback: 205,
  payloadFeedback: 206,
};

export const FEEDBACK_FORMATS = { nack: 1, pli: 1, remb: 15 };

export const REMB_IDENTIFIER = Buffer.from('REMB').readUInt32BE();
