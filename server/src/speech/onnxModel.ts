import protobuf from 'protobufjs';

/** The fields of onnx.proto that are read or written. All others pass through as unknown fields. */
const SCHEMA = `
  syntax = "proto2";
  message Model { optional Graph graph = 7; }
  message Graph {
    repeated Node nodes = 1;
    repeated Value inputs = 11;
    repeated Value outputs = 12;
  }
  message Node {
    repeated string inputs = 1;
    repeated string outputs = 2;
    optional string operator = 4;
    repeated Attribute attributes = 5;
  }
  message Attribute {
    optional string name = 1;
    optional int64 integer = 3;
    optional Graph graph = 6;
    repeated int64 integers = 8;
    optional int32 type = 20;
  }
  message Value { optional string name = 1; optional Type type = 2; }
  message Type { optional TensorType tensor = 1; }
  message TensorType { optional int32 elementType = 1; optional Shape shape = 2; }
  message Shape { repeated Dimension dimensions = 1; }
  message Dimension { optional int32 size = 1; }
`;
const ModelMessage = protobuf.parse(SCHEMA).root.lookupType('Model');

export const ELEMENT_TYPES = {float: 1, int64: 7};
const ATTRIBUTE_TYPES = {integer: 2, integers: 7};

export interface GraphNode {
  operator: string;
  inputs: string[];
  outputs: string[];
  attributes: {name: string; graph?: Graph | null}[];
}

interface GraphValue {
  name: string;
  type: {
    tensor: {elementType: number; shape?: {dimensions: {size: number}[]}};
  };
}

export interface Graph {
  nodes: GraphNode[];
  inputs: GraphValue[];
  outputs: GraphValue[];
}

interface OnnxModel {
  graph: Graph;
}

export function decodeModel(bytes: Uint8Array): OnnxModel {
  const reader = protobuf.Reader.create(bytes);
  reader.discardUnknown = false;
  return ModelMessage.decode(reader) as unknown as OnnxModel;
}

export function encodeModel(model: OnnxModel): Uint8Array {
  return ModelMessage.encode(model).finish();
}

export function createNode(
  operator: string,
  inputs: string[],
  outputs: string[],
  attributes: Record<string, number | number[]> = {},
): GraphNode {
  return {
    operator,
    inputs,
    outputs,
    attributes: Object.entries(attributes).map(([name, value]) =>
      Array.isArray(value)
        ? {name, type: ATTRIBUTE_TYPES.integers, integers: value}
        : {name, type: ATTRIBUTE_TYPES.integer, integer: value},
    ),
  };
}

export function createValue(name: string, elementType: number): GraphValue {
  return {name, type: {tensor: {elementType}}};
}
